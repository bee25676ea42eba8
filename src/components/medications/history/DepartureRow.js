import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { findScheduleAuthor } from '../../../domain/activity/scheduleChanges';
import { getDoseReference } from '../../../domain/doses/doses';
import { formatDate } from '../../../domain/format/dateFormats';
import { joinDetails } from '../../../domain/format/text';
import { describeDeparture } from '../../../domain/medications/departureDescriptions';
import { getMedicationTone } from '../../../domain/medications/medicationAppearance';
import { useCaregiverName } from '../../../hooks/useCaregiverName';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordEvents } from '../../activity/useActivity';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';

/** One `Departure` of `medication`, with its date and author. A press opens its dose, if it has one. */
export function DepartureRow({ departure, medication }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const { isLargeText } = useFontScale();
  const { date, dose } = departure;
  const { title, detail, note, userId, icon, tone } = describeDeparture(
    departure,
    formatters,
  );
  const day = date === formatters.today ? 'Today' : formatDate(date, 'MMM D');
  const events = useRecordEvents(medication.id);
  const authorId =
    departure.type === 'amountChange'
      ? findScheduleAuthor(events, date)
      : userId;
  const author = authorId && getCaregiverName(authorId);
  const openDose = () =>
    navigation.navigate('DoseDetail', getDoseReference(dose));

  return (
    <ListRow
      icon={icon}
      tone={tone ?? getMedicationTone(medication)}
      title={title}
      subtitle={isLargeText ? joinDetails([day, detail, author]) : detail}
      hasChevron={false}
      accessible
      onPress={dose && openDose}
      trailing={
        !isLargeText && (
          <View style={styles.stamp}>
            <AppText variant="label" color="onSurface">
              {day}
            </AppText>
            {author && (
              <AppText variant="secondary" numberOfLines={1}>
                {author}
              </AppText>
            )}
          </View>
        )
      }
    >
      {note ? <AppText variant="secondary">{`“${note}”`}</AppText> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'flex-end', gap: 2, maxWidth: 88 },
});
