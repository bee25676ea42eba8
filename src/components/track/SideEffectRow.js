import isNil from 'lodash/isNil';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../../config/labels';
import { SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { isFeverEntry } from '../../domain/tracking/fever';
import { getSideEffectLabel } from '../../domain/tracking/sideEffects';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { StatusChip } from '../common/StatusChip';
import { EntryRow } from './EntryRow';

/** One side effect of the Track list. */
export const SideEffectRow = memo(function SideEffectRow({ record }) {
  const { feverThresholdC } = usePatient();
  const unit = useTemperatureUnit();
  const { kind, severity, temperatureC } = record;
  const { icon } = SIDE_EFFECT_KINDS[kind];
  const isFever = isFeverEntry(record, feverThresholdC);
  const tone = isFever ? 'error' : 'neutral';
  return (
    <EntryRow
      entityType="sideEffect"
      record={record}
      title={joinDetails([
        getSideEffectLabel(record, feverThresholdC),
        SEVERITY_LABELS[severity],
      ])}
      icon={icon}
      tone={tone}
    >
      {!isNil(temperatureC) && (
        <StatusChip
          label={joinDetails([
            isFever && kind !== 'fever' && 'Fever',
            formatTemperatureInBothUnits(temperatureC, unit),
          ])}
          icon={isFever ? 'thermometer-alert' : 'thermometer'}
          tone={tone}
          style={styles.chip}
        />
      )}
    </EntryRow>
  );
});

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginVertical: SPACING.xs },
});
