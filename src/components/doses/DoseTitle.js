import { StyleSheet } from 'react-native';
import { FONTS } from '../../config/theme';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { AppText } from '../common/AppText';

/** "Dexamethasone 3 mg" with the amount in bold, as the `title` of a `ListRow`. */
export function DoseTitle({ dose }) {
  return (
    <>
      <AppText variant="rowTitle" style={styles.name}>
        {dose.medicationName}
      </AppText>{' '}
      <AppText variant="rowTitle" style={styles.amount}>
        {formatDoseAmount(dose).replace(' ', '\u00A0')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: FONTS.medium },
  amount: { fontFamily: FONTS.bold },
});
