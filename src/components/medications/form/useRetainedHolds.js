import { useState } from 'react';
import { listOpenHolds } from '../../../domain/medications/medications';
import { useSaveContext } from './useSaveContext';

/**
 * Returns the holds that the save leaves open, as of the form's opening. A concurrent deletion of
 * the medication also deletes its holds. `target` is that of `useSaveContext`.
 */
export function useRetainedHolds(target) {
  const { context } = useSaveContext(target);
  const [holds] = useState(() =>
    listOpenHolds({ medicationId: target.baseMedication?.id, ...context }),
  );
  return holds;
}
