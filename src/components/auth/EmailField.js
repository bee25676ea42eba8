import { TextField } from '../forms/TextField';

/** The `email` field of `emailFormSchema`. Other props go to the `TextField`. */
export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="E-mail address"
      placeholder="name@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}
