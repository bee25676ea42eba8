import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { listPastResults } from '../../../domain/doses/doseResults';
import { formatDate } from '../../../domain/format/dateFormats';
import { buildMedicationHistory } from '../../../domain/medications/medicationHistory';
import { useDoses } from '../../../hooks/useDoses';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsDateLoaded } from '../../../hooks/useIsDateLoaded';
import { useRecords } from '../../../hooks/useRecords';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { IconButton } from '../../common/IconButton';
import { ListCard } from '../../common/ListCard';
import { SectionHeader } from '../../common/SectionHeader';
import { Skeleton } from '../../common/Skeleton';
import { DoseRow } from '../../doses/DoseRow';
import { ResultTotals } from '../../doses/ResultTotals';
import { DayGrid } from './DayGrid';
import { DepartureRow } from './DepartureRow';
import { useHistoryPage } from './useHistoryPage';

function PageHeader({ fromDate, toDate, showEarlier, showLater }) {
  const { formatShortDate } = useFormatters();
  return (
    <View style={styles.header}>
      <AppText
        variant="rowTitle"
        role="heading"
        maxFontSizeMultiplier={1.5}
        style={styles.period}
      >
        {`${formatDate(fromDate, 'MMM D')} to ${formatShortDate(toDate)}`}
      </AppText>
      <IconButton
        icon="chevron-left"
        label="Earlier weeks"
        isDisabled={!showEarlier}
        onPress={showEarlier}
      />
      <IconButton
        icon="chevron-right"
        label="Later weeks"
        isDisabled={!showLater}
        onPress={showLater}
      />
    </View>
  );
}

function DayDoses({ doses }) {
  return doses.map(dose => (
    <View key={dose.key}>
      <Divider />
      <DoseRow dose={dose} />
    </View>
  ));
}

function Departures({ history: { departures, medication, totals } }) {
  if (departures.length === 0 && listPastResults(totals).length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Changes and missed doses" />
      {departures.length > 0 ? (
        <ListCard>
          {departures.map(departure => (
            <DepartureRow
              key={departure.key}
              departure={departure}
              medication={medication}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <AppText color="onSurfaceVariant">None in these four weeks.</AppText>
        </Card>
      )}
    </>
  );
}

/** Four weeks of a medication as a grid whose days open their doses, then its departures. */
export function MedicationHistory({ medication, status }) {
  const { timeZone } = useFormatters();
  const page = useHistoryPage(medication, status);
  const { fromDate, toDate } = page;
  const [selectedDate, setSelectedDate] = useState(null);
  const history = buildMedicationHistory({
    medication,
    doses: useDoses(fromDate, toDate, medication.id),
    medicationHolds: useRecords('medicationHold'),
    hospitalStays: useRecords('hospitalStay'),
    fromDate,
    toDate,
    timeZone,
  });
  if (!useIsDateLoaded(fromDate)) {
    return <Skeleton />;
  }
  const selectedDay = history.days[selectedDate];

  return (
    <>
      <Card isPadded={false}>
        <PageHeader {...page} />
        <DayGrid
          fromDate={fromDate}
          toDate={toDate}
          days={history.days}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
        <View style={styles.totals}>
          {listPastResults(history.totals).length > 0 ? (
            <ResultTotals totals={history.totals} />
          ) : (
            <AppText variant="secondary">
              No doses were logged in these four weeks.
            </AppText>
          )}
        </View>
        {selectedDay && <DayDoses doses={selectedDay.doses} />}
      </Card>
      <Departures history={history} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingBottom: 0,
  },
  period: { flex: 1 },
  totals: { padding: SPACING.lg, paddingTop: SPACING.md },
});
