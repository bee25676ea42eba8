import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { PatientCaption } from './PatientCaption';

/** The title of a sheet or dialog. */
export function SheetTitle({ title }) {
  return (
    <View>
      <PatientCaption />
      <AppText variant="sheetTitle">{title}</AppText>
    </View>
  );
}
