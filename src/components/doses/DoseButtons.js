import { useSelector } from 'react-redux';
import { describeDose } from '../../domain/doses/doseDescriptions';
import { isNearTime } from '../../domain/doses/doseGroups';
import { isEarly } from '../../domain/doses/doseTiming';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNow } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { FieldRow } from '../forms/FieldRow';

/** Skipped and Given for an unlogged dose. Given is filled while its time is near. */
export function DoseButtons({ dose, onLog, isDisabled }) {
  const isNear = useSelector(state => {
    const now = selectNow(state);
    return isNearTime(dose, now) && !isEarly(dose, now);
  });
  const description = describeDose(dose, useFormatters());
  return (
    <FieldRow minimumWidth={72}>
      <AppButton
        label="Skipped"
        accessibilityLabel={`Skipped: ${description}`}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => onLog('skipped')}
      />
      <AppButton
        label="Given"
        accessibilityLabel={`Given: ${description}`}
        variant={isNear ? 'filled' : 'outlined'}
        isDisabled={isDisabled}
        onPress={() => onLog('given')}
      />
    </FieldRow>
  );
}
