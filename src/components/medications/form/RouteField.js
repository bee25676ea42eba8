import { MEDICATION_ROUTES } from '../../../config/labels';
import { SelectField } from '../../forms/SelectField';

const ROUTE_OPTIONS = Object.entries(MEDICATION_ROUTES).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
);

/** Picks how the medication is given. */
export function RouteField() {
  return <SelectField name="route" label="Route" options={ROUTE_OPTIONS} />;
}
