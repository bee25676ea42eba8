import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Timeline } from '../../components/activity/Timeline';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { Screen } from '../../components/layout/Screen';
import { RADII, SPACING } from '../../config/theme';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';

const FILTERS = [
  {
    kind: 'all',
    label: 'All',
    hasPlanChanges: true,
    emptyTitle: 'Nothing here yet',
    emptyMessage:
      'Log a dose or add a medication on Home, and everyone sees who did it and when.',
  },
  {
    kind: 'plan',
    label: 'Plan changes',
    hasPlanChanges: true,
    emptyTitle: 'No plan changes yet',
    emptyMessage:
      'When someone changes a medication or an appointment, it shows here with what it was before.',
  },
  {
    kind: 'doses',
    label: 'Doses',
    emptyTitle: 'No doses logged yet',
    emptyMessage: 'Press Given or Skipped on Home, and the dose shows here.',
  },
  {
    kind: 'health',
    label: 'Health',
    emptyTitle: 'No health entries yet',
    emptyMessage:
      'Press Log on Home to add a temperature, a mood, a side effect or blood counts.',
  },
];

/** The patient's timeline of doses, health entries and plan changes, filtered by kind. */
export function ActivityScreen() {
  const { name } = usePatient();
  const [filter, setFilter] = useState(FILTERS[0]);
  return (
    <Screen title={`${getFirstName(name)}’s activity`} isScrollable={false}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Show"
        showsHorizontalScrollIndicator={false}
        style={styles.filters}
        contentContainerStyle={styles.filtersContent}
      >
        {FILTERS.map(option => (
          <ChoiceChip
            key={option.kind}
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
      <Timeline key={filter.kind} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, flexShrink: 0 },
  filtersContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  chip: { borderRadius: RADII.pill, paddingHorizontal: SPACING.xs },
});
