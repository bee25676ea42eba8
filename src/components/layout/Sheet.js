import { useNavigation } from '@react-navigation/native';
import { LightStatusBar } from './LightStatusBar';
import { SheetContent } from './SheetContent';
import { SheetFrame } from './SheetFrame';

/** The layout of a route with `presentation: 'sheet'`. It takes the props of `SheetContent`. */
export function Sheet(props) {
  const navigation = useNavigation();
  return (
    <SheetFrame onClose={navigation.goBack}>
      <LightStatusBar />
      <SheetContent {...props} />
    </SheetFrame>
  );
}
