import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { suggestMedicationNames } from '../../../domain/medications/medicationNames';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { TextField } from '../../forms/TextField';

/** The medication's name. Suggestions update on input, and only pressing one changes the name. */
export function NameField({ nextName }) {
  const { field } = useController({ name: 'name' });
  const { setFocus } = useFormContext();
  const [settledName, setSettledName] = useState(field.value);
  const typedName = field.value.trim().toLowerCase();
  const suggestions =
    field.value === settledName
      ? []
      : suggestMedicationNames(field.value).filter(
          ({ name }) => name.toLowerCase() !== typedName,
        );

  function chooseName(name) {
    setSettledName(name);
    field.onChange(name);
    if (nextName) {
      setFocus(nextName);
    }
  }

  return (
    <TextField
      name="name"
      label="Name"
      icon="magnify"
      placeholder="As on the label"
      autoCapitalize="sentences"
      autoFocus={settledName === ''}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      nextName={nextName}
      footer={
        suggestions.length > 0 && (
          <ListCard>
            {suggestions.map(({ name, alias }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={alias && `Also called ${alias}`}
                accessibilityHint="Uses this name"
                hasChevron={false}
                onPress={() => chooseName(name)}
              />
            ))}
          </ListCard>
        )
      }
    />
  );
}
