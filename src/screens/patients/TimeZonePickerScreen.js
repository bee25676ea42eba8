import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { KeyboardPadding } from '../../components/forms/KeyboardPadding';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { SPACING } from '../../config/theme';
import { formatTime, formatTimeZone } from '../../domain/format/dateFormats';
import { joinDetails } from '../../domain/format/text';
import { isSupportedTimeZone } from '../../domain/time/timeZones';
import { searchTimeZones } from '../../domain/time/timeZoneSearch';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';

function TimeZoneRow({ timeZone, place, isSelected, onPress }) {
  const { clock } = useAdapters();
  const now = useNow();
  // Checked per rendered row, because creating a formatter for every zone is slow on Hermes.
  if (!isSupportedTimeZone(timeZone)) {
    return null;
  }
  const time = formatTime(now, {
    timeZone,
    uses24HourClock: clock.uses24HourClock(),
  });
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={formatTimeZone(timeZone)}
      subtitle={joinDetails([
        place,
        `${time} now`,
        timeZone === clock.getTimeZone() && 'This phone’s zone',
      ])}
      trailing={isSelected && <Icon name="check" color="primary" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

/** Searches the time zones by city, country or name, and returns the chosen one to the patient form. */
export function TimeZonePickerScreen({ navigation, route }) {
  const insets = useSafeAreaInsets();
  const { clock } = useAdapters();
  const [query, setQuery] = useState('');
  const selectedTimeZone = route.params.timeZone;

  return (
    <KeyboardPadding>
      <Screen title="Time zone" isScrollable={false}>
        <View style={styles.search}>
          <SearchField
            label="City, country or zone"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlatList
          data={searchTimeZones(query, [selectedTimeZone, clock.getTimeZone()])}
          keyExtractor={({ timeZone }) => timeZone}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <AppText color="onSurfaceVariant" style={styles.empty}>
              Nothing has that name. Try your country or the nearest large city.
            </AppText>
          }
          renderItem={({ item: { timeZone, place } }) => (
            <TimeZoneRow
              timeZone={timeZone}
              place={place}
              isSelected={timeZone === selectedTimeZone}
              onPress={() =>
                navigation.popTo('PatientForm', { timeZone }, { merge: true })
              }
            />
          )}
        />
      </Screen>
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  empty: { padding: SPACING.xl, textAlign: 'center' },
});
