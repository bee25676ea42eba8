import { useNavigation } from '@react-navigation/native';
import { AppText } from '../common/AppText';
import { LightStatusBar } from '../layout/LightStatusBar';
import { SheetFrame } from '../layout/SheetFrame';
import { FormBody } from './FormBody';
import { KeyboardPadding } from './KeyboardPadding';

/** The layout of a short form, a route with `presentation: 'sheet'`. Other props go to `FormBody`. */
export function FormSheet({ title, children, ...props }) {
  const navigation = useNavigation();
  return (
    <KeyboardPadding>
      <LightStatusBar />
      <SheetFrame onClose={navigation.goBack}>
        <FormBody {...props}>
          <AppText variant="sheetTitle">{title}</AppText>
          {children}
        </FormBody>
      </SheetFrame>
    </KeyboardPadding>
  );
}
