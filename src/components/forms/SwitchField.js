import { useController } from 'react-hook-form';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../common/SwitchRow';

/** A switch for the boolean form value `name`. Other props go to the `SwitchRow`. */
export function SwitchField({ name, ...props }) {
  const { field } = useController({ name });
  return (
    <ListCard>
      <SwitchRow value={field.value} onChange={field.onChange} {...props} />
    </ListCard>
  );
}
