import { memo } from 'react';
import { MOOD_LABELS } from '../../config/labels';
import { EntryRow } from './EntryRow';
import { MoodFace } from './MoodFace';

/** One mood of the Track list. */
export const MoodRow = memo(function MoodRow({ record }) {
  return (
    <EntryRow
      entityType="moodEntry"
      record={record}
      title={MOOD_LABELS[record.score]}
      leading={<MoodFace score={record.score} />}
    />
  );
});
