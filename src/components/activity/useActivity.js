import { useSelector } from 'react-redux';
import { hasChangedField } from '../../domain/activity/changedFields';
import { usePatient } from '../../hooks/usePatient';
import {
  selectRecordEvents,
  selectUnseenEvents,
} from '../../store/selectors/activitySelectors';

/** Returns the other caregivers' plan changes that the user has not marked as seen, newest first. */
export function useUnseenEvents() {
  const { id } = usePatient();
  return useSelector(state => selectUnseenEvents(state, id));
}

/** Returns the activity events of one record, newest first. */
export function useRecordEvents(recordId) {
  const { id } = usePatient();
  return useSelector(state => selectRecordEvents(state, id, recordId));
}

/** Returns the latest event that changed `fieldName` of a record, or undefined. */
export function useLatestChange(recordId, fieldName) {
  return useRecordEvents(recordId).find(event =>
    hasChangedField(event, fieldName),
  );
}
