import { useNavigation } from '@react-navigation/native';
import { describeDose } from '../../domain/doseDescriptions';
import { findPrimaryLog } from '../../domain/doseLogs';
import { getDoseReference } from '../../domain/doses';
import { isCurrentDose } from '../../domain/homeDoses';
import { useDoseLogging } from '../../hooks/useDoseLogging';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { AppButton } from '../common/AppButton';
import { DoseButtons } from './DoseButtons';
import { DoseNotes } from './DoseNotes';

/** The buttons of the dose detail, which depend on the dose's status. A held dose has none. */
export function DoseDetailActions({ dose }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useNow();
  const { logDose } = useDoseLogging();
  const { today } = formatters;
  const isOutdated =
    dose.scheduledDate < today && !isCurrentDose(dose, { today, now });

  function openForm(params) {
    navigation.navigate('DoseLogForm', {
      ...getDoseReference(dose),
      ...params,
    });
  }

  function handleLog(status) {
    // "Now" is not a plausible time for an old dose, so its form asks for the real one.
    if (status === 'given' && isOutdated) {
      openForm();
    } else {
      logDose(dose, status, navigation.goBack);
    }
  }

  function renderFormButton({ label, icon, variant = 'tonal', params }) {
    return (
      <AppButton
        label={label}
        accessibilityLabel={`${label}: ${describeDose(dose, formatters)}`}
        icon={icon}
        variant={variant}
        onPress={() => openForm(params)}
      />
    );
  }

  switch (dose.status) {
    case 'held':
      return null;
    case 'skipped':
      return renderFormButton({
        label: 'It was given after all',
        icon: 'check',
      });
    case 'given':
      return (
        <>
          {renderFormButton({
            label: 'Edit time, vomited or note',
            icon: 'pencil-outline',
            params: { editedLogId: findPrimaryLog(dose.doseLogs).id },
          })}
          {dose.scheduledTime &&
            renderFormButton({
              label: 'It was given again',
              icon: 'repeat',
              variant: 'outlined',
              params: { isRepeat: true },
            })}
        </>
      );
    default:
      return (
        <>
          <DoseNotes medicationId={dose.medicationId} />
          <DoseButtons dose={dose} onLog={handleLog} />
          {!isOutdated &&
            renderFormButton({
              label: 'Given at another time',
              icon: 'clock-edit-outline',
              variant: 'text',
            })}
        </>
      );
  }
}
