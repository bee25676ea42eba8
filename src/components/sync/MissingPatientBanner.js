import { useSelector, useStore } from 'react-redux';
import { joinSentences } from '../../domain/format/text';
import { describeUnsentLoss } from '../../domain/records/syncStatus';
import { getFirstName } from '../../domain/team/people';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { selectIsMissingFromBackup } from '../../store/selectors/syncSelectors';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/** Says that the backup lacks the patient or the user's membership, and how to share the copy again. */
export function MissingPatientBanner() {
  const store = useStore();
  const patient = usePatient();
  const { patients } = useServices();
  const { confirm } = useDialogs();
  const getCaregiverName = useCaregiverName();
  const [runAction, isRunning] = useAction();
  const isMissing = useSelector(state =>
    selectIsMissingFromBackup(state, patient.id),
  );
  if (!isMissing) {
    return null;
  }
  const name = getFirstName(patient.name);
  const isOwner = patient.role === 'owner';

  async function discardCopy() {
    const isConfirmed = await confirm({
      title: `Remove ${name} from this phone?`,
      message: joinSentences([
        `This phone may have the only copy of ${name}’s doses and entries.`,
        describeUnsentLoss(selectUnsentCounts(store.getState(), patient.id)),
      ]),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await patients.discardCopy(patient.id);
    }
  }

  return (
    <Banner
      tone="error"
      icon="backup-restore"
      title={
        isOwner
          ? `The backup doesn’t have ${name}`
          : `The backup doesn’t have ${name}, or you on ${name}’s team`
      }
      message={joinSentences([
        'Goldcrest was restored from a backup. Everything is still on this phone, but nothing is shared.',
        isOwner
          ? `Add ${name} again, then invite the other caregivers.`
          : `Ask ${getCaregiverName(patient.ownerId)} to invite you again.`,
      ])}
      isAnnounced
    >
      {isOwner && (
        <AppButton
          label={`Add ${name} again`}
          isLoading={isRunning}
          onPress={() => runAction(() => patients.recreatePatient(patient))}
        />
      )}
      <AppButton
        label="Remove from this phone"
        variant="outlined"
        onPress={() => runAction(discardCopy)}
      />
    </Banner>
  );
}
