import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getDoseReference } from '../../../domain/doses/doses';
import { describeDeparture } from '../../../domain/medications/departureDescriptions';
import { getMedicationTone } from '../../../domain/medications/medicationAppearance';
import { useCaregiverName } from '../../../hooks/useCaregiverName';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';

/** One `Departure` of `medication`, with its date and author. A press opens its dose, if it has one. */
export function DepartureRow({ departure, medication }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const { date, dose } = departure;
  const { title, detail, note, userId, icon, tone } = describeDeparture(
    departure,
    formatters,
  );
  const openDose = () =>
    navigation.navigate('DoseDetail', getDoseReference(dose));

  return (
    <ListRow
      icon={icon}
      tone={tone ?? getMedicationTone(medication)}
      title={title}
      subtitle={detail}
      hasChevron={false}
      accessible
      onPress={dose && openDose}
      badge={
        <View style={styles.stamp}>
          <AppText variant="label" color="onSurface">
            {date === formatters.today
              ? 'Today'
              : formatters.formatShortDate(date)}
          </AppText>
          {userId && (
            <AppText variant="secondary">{getCaregiverName(userId)}</AppText>
          )}
        </View>
      }
    >
      {note ? <AppText variant="secondary">{`“${note}”`}</AppText> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
