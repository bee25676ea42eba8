import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectUser } from '../../store/selectors';
import { selectStoredRecord } from '../../store/selectors/syncSelectors';
import { AppButton } from '../common/AppButton';
import { DismissibleNotice } from './DismissibleNotice';
import { WriteCard } from './WriteCard';

function useDeletionMessage({ patientId, entityType, entityId }) {
  const deletedBy = useSelector(
    state =>
      selectStoredRecord(state, patientId, entityType, entityId)?.deletedBy,
  );
  const getCaregiverName = useCaregiverName();
  const userId = useSelector(state => selectUser(state)?.id);
  if (deletedBy === userId) {
    return 'It was deleted on your other phone, and your change went with it.';
  }
  const name = deletedBy ? getCaregiverName(deletedBy) : 'Someone';
  return `${name} deleted it, and your change went with it.`;
}

/** A notice that a delete discarded the user's edit, with the record as the user left it. */
export function DeletedEditCard({ notice }) {
  const { id, patientId, entityType, fields, replacementId } = notice;
  const { records, sync } = useServices();
  const { showSnackbar } = useSnackbar();
  const [runAction, isSaving] = useAction();

  async function addAgain() {
    await records.createRecord({
      patientId,
      entityType,
      id: replacementId,
      fields,
    });
    await sync.dismissNotice(id);
    showSnackbar('Added again');
  }

  return (
    <DismissibleNotice
      noticeId={id}
      tone="warning"
      icon="delete-alert-outline"
      title="Something you changed was deleted"
      message={useDeletionMessage(notice)}
    >
      <WriteCard
        entityType={entityType}
        operation="create"
        fields={fields}
        record={fields}
      />
      <AppButton
        label="Add it again"
        isLoading={isSaving}
        onPress={() => runAction(addAgain)}
      />
    </DismissibleNotice>
  );
}
