import { useController, useFormContext, useWatch } from 'react-hook-form';
import { LIMITS } from '../../config/limits';
import { addAllergy } from '../../schemas/patient';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { RemovableChip } from '../common/RemovableChip';
import { TextField } from '../forms/TextField';

/** The form value `allergies` as chips, with `allergyDraft` as the text of the next one. */
export function AllergyField() {
  const { setValue } = useFormContext();
  const { field } = useController({ name: 'allergies' });
  const draft = useWatch({ name: 'allergyDraft' }).trim();

  function addDraft() {
    // An overlong draft stays in the input, where saving reports its length.
    if (draft.length <= LIMITS.nameLength) {
      field.onChange(addAllergy(field.value, draft));
      setValue('allergyDraft', '', { shouldDirty: true });
    }
  }

  return (
    <TextField
      name="allergyDraft"
      label="Allergies (optional)"
      hint="Add one at a time, or leave blank if there are none."
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={addDraft}
      trailing={
        <IconButton
          icon="plus"
          label="Add allergy"
          color="primary"
          onPress={addDraft}
        />
      }
      footer={
        <ChipRow>
          {field.value.map(allergy => (
            <RemovableChip
              key={allergy}
              label={allergy}
              tone="error"
              onRemove={() =>
                field.onChange(field.value.filter(other => other !== allergy))
              }
            />
          ))}
        </ChipRow>
      }
    />
  );
}
