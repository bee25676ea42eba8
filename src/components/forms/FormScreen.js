import { ScreenHeader } from '../layout/ScreenHeader';
import { FormBody } from './FormBody';
import { KeyboardPadding } from './KeyboardPadding';

/** The layout of a long form, a route with `presentation: 'form'`. Other props go to `FormBody`. */
export function FormScreen({ title, action, ...props }) {
  return (
    <KeyboardPadding>
      <ScreenHeader title={title} action={action} isModal />
      <FormBody hasDivider {...props} />
    </KeyboardPadding>
  );
}
