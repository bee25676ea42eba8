import { TextField } from '../forms/TextField';

/** The field of `displayNameFormSchema`. Other props go to the `TextField`. */
export function DisplayNameField(props) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      hint="Other caregivers see it beside everything you log."
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      autoFocus
      {...props}
    />
  );
}
