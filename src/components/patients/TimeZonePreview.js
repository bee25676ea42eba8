import { StyleSheet } from 'react-native';
import {
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import {
  formatDayAndTime,
  formatDuration,
  formatTimeZone,
} from '../../domain/format/dateFormats';
import { joinDetails } from '../../domain/format/text';
import { formatHoldPeriod } from '../../domain/medications/holds';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';
import { StatusChip } from '../common/StatusChip';
import { FieldRow } from '../forms/FieldRow';

function describeShift(shiftMinutes) {
  const direction = shiftMinutes > 0 ? 'later' : 'earlier';
  return `${formatDuration(Math.abs(shiftMinutes))} ${direction}`;
}

function ComparisonCard({ title, shiftMinutes, contexts, texts }) {
  return (
    <Card>
      <AppText variant="rowTitle">{title}</AppText>
      <FieldRow minimumWidth={120}>
        {['Before', 'After'].map((label, index) => (
          <LabeledValue
            key={label}
            label={joinDetails([
              label,
              formatTimeZone(contexts[index].timeZone),
            ])}
            text={texts[index]}
          />
        ))}
      </FieldRow>
      {shiftMinutes ? (
        <StatusChip
          label={describeShift(shiftMinutes)}
          icon="clock-outline"
          tone="warning"
          style={styles.chip}
        />
      ) : null}
    </Card>
  );
}

/** A `previewTimeZoneChange` result. `contexts` are the date formats of the old and the new zone. */
export function TimeZonePreview({ preview: { doses, holds }, contexts }) {
  return (
    <>
      {doses.map(({ before, after, shiftMinutes }) => (
        <ComparisonCard
          key={before.key}
          title={formatNameAndAmount(before)}
          shiftMinutes={shiftMinutes}
          contexts={contexts}
          texts={[before, after].map(({ scheduledAt, status }, index) =>
            joinDetails([
              formatDayAndTime(scheduledAt, contexts[index]),
              status !== 'due' && DOSE_STATUSES[status].label,
            ]),
          )}
        />
      ))}
      {holds.map(hold => (
        <ComparisonCard
          key={hold.id}
          title={`Hold on ${hold.medicationName}`}
          contexts={contexts}
          texts={[hold, hold.movedPeriod].map((period, index) =>
            formatHoldPeriod(period, contexts[index]),
          )}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
