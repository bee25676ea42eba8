import { useNavigation } from '@react-navigation/native';
import { LightStatusBar } from '../layout/LightStatusBar';
import { SheetFrame } from '../layout/SheetFrame';
import { SheetTitle } from '../layout/SheetTitle';
import { FormBody } from './FormBody';
import { KeyboardPadding } from './KeyboardPadding';

/** The layout of a short form, a route with `presentation: 'sheet'`. Other props go to `FormBody`. */
export function FormSheet({ title, ...props }) {
  const navigation = useNavigation();
  return (
    <KeyboardPadding>
      <LightStatusBar />
      <SheetFrame onClose={navigation.goBack}>
        <FormBody heading={<SheetTitle title={title} />} {...props} />
      </SheetFrame>
    </KeyboardPadding>
  );
}
