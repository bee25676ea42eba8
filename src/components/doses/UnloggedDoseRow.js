import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MEDICATION_ROUTES } from '../../config/labels';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { describeCycleDay } from '../../domain/doses/agenda';
import { getDoseReference } from '../../domain/doses/doses';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { useRecord } from '../../hooks/useRecords';
import { DoseChangeNote } from '../activity/DoseChangeNote';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { MedicationIcon } from '../medications/MedicationIcon';
import { DoseButtons } from './DoseButtons';
import { DoseNotes } from './DoseNotes';
import { useDoseLogging } from './useDoseLogging';

const INSTRUCTION_LINE_COUNT = 3;
const BUTTONS_WIDTH = 196;
// The window width, in points at the default text size, at which the buttons fit beside the amount.
const SIDE_BY_SIDE_WINDOW_WIDTH = 360;

function LoggingButtons({ dose }) {
  const { logGiven, logSkipped } = useDoseLogging();
  return (
    <DoseButtons
      dose={dose}
      onLog={status => (status === 'given' ? logGiven(dose) : logSkipped(dose))}
    />
  );
}

function UnloggedDoseRowContent({ dose }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < SIDE_BY_SIDE_WINDOW_WIDTH;
  const medication = useRecord('medication', dose.medicationId);
  const details = joinDetails([
    describeCycleDay(dose, medication),
    medication?.instructions,
  ]);
  const routePhrase = MEDICATION_ROUTES[medication?.route]?.phrase;

  return (
    <View>
      <Touchable
        accessibilityHint="Opens the details of this dose"
        onPress={() =>
          navigation.navigate('DoseDetail', getDoseReference(dose))
        }
        contentStyle={styles.heading}
      >
        <MedicationIcon medicationId={dose.medicationId} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{dose.medicationName}</AppText>
          {details ? (
            <AppText variant="secondary" numberOfLines={INSTRUCTION_LINE_COUNT}>
              {details}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.body}>
        <DoseChangeNote dose={dose} />
        <DoseNotes dose={dose} />
        <View style={styles.actions}>
          <View
            accessible
            style={[styles.amount, isStacked && styles.stackedAmount]}
          >
            <AppText variant="figure">{formatDoseAmount(dose)}</AppText>
            {routePhrase && (
              <AppText variant="secondary">{routePhrase}</AppText>
            )}
          </View>
          <View
            style={[styles.buttons, { flexBasis: BUTTONS_WIDTH * fontScale }]}
          >
            <LoggingButtons dose={dose} />
          </View>
        </View>
      </View>
    </View>
  );
}

/** A due or late dose: what it is, the facts to read first, then its amount beside its buttons. */
export const UnloggedDoseRow = memo(UnloggedDoseRowContent, isEqual);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  text: { flex: 1 },
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  amount: { minWidth: 88, maxWidth: '100%' },
  stackedAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    width: '100%',
  },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
