import { StatusChip } from '../common/StatusChip';

/** One of the patient's allergies. */
export function AllergyChip({ allergy }) {
  return (
    <StatusChip
      label={`Allergy: ${allergy}`}
      icon="alert-octagon"
      tone="error"
    />
  );
}
