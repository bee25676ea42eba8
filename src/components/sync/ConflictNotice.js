import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import {
  describeConflicts,
  getConflictTitle,
} from '../../domain/records/conflictDescriptions';
import { selectUser } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { ConflictCard } from './ConflictCard';
import { ConflictValues } from './ConflictValues';
import { usePatientNotices } from './usePatientNotices';
import { useRecordDescription } from './useRecordDescription';

function FieldConflictNote({ notice, field }) {
  const { record, context } = useRecordDescription(notice);
  const userId = useSelector(state => selectUser(state)?.id);
  const conflict = describeConflicts(notice, record, context).find(
    ({ name }) => name === field,
  );
  return (
    conflict && (
      <Banner
        tone="warning"
        icon="account-edit-outline"
        message={getConflictTitle(notice, userId)}
        style={styles.note}
      >
        <ConflictValues conflict={conflict} />
      </Banner>
    )
  );
}

/** The conflicts of one record. With `field`, only that field's, as a note that fits inside a card. */
export function ConflictNotice({ entityType, entityId, field }) {
  return usePatientNotices()
    .filter(
      notice =>
        notice.type === 'conflict' &&
        notice.entityType === entityType &&
        notice.entityId === entityId,
    )
    .map(notice =>
      field ? (
        <FieldConflictNote key={notice.id} notice={notice} field={field} />
      ) : (
        <ConflictCard key={notice.id} notice={notice} />
      ),
    );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.sm, padding: SPACING.md },
});
