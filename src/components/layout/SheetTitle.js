import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { PatientCaption } from './PatientCaption';

/** The title of a sheet or dialog, with an optional `leading` tile beside it. */
export function SheetTitle({ leading, title, subtitle }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <PatientCaption title={title} />
        <AppText variant="sheetTitle">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
