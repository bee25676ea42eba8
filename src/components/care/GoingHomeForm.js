import { useNavigation } from '@react-navigation/native';
import { formatDayInSentence } from '../../domain/format/dateFormats';
import { getFirstName } from '../../domain/team/people';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { Field } from '../forms/Field';
import { PickerButton } from '../forms/PickerButton';
import { Sheet } from '../layout/Sheet';
import { DischargeMedicationList } from './DischargeMedicationList';
import { useDischarge } from './useDischarge';

const TAKEOVER_LABEL = 'The family gives doses again from';

/** The medications to check against the discharge sheet, and the dose from which the family takes over. */
export function GoingHomeForm({ stay, isOpen }) {
  const navigation = useNavigation();
  const { name } = usePatient();
  const { today, timeZone } = useFormatters();
  const { firstDoseLabel, chooseFirstDose, endStay } = useDischarge(stay);
  const startDay = formatDayInSentence(
    toLocalDate(stay.startsAt, timeZone),
    today,
  );

  return (
    <Sheet
      title={`Is ${getFirstName(name)} going home?`}
      message={`In hospital since ${startDay}. Check each medication against the discharge sheet.`}
    >
      {stay.note ? (
        <Banner icon="hospital-building" message={stay.note} />
      ) : null}
      <DischargeMedicationList />
      {isOpen ? (
        <>
          <Field label={TAKEOVER_LABEL}>
            <PickerButton
              label={TAKEOVER_LABEL}
              text={firstDoseLabel}
              icon="chevron-down"
              onPress={() => chooseFirstDose(TAKEOVER_LABEL)}
            />
          </Field>
          <AppButton label="Back home" onPress={endStay} />
          <AppButton
            label="Still in hospital"
            variant="outlined"
            onPress={navigation.goBack}
          />
          <AppButton
            label="Edit or delete the stay"
            variant="text"
            onPress={() =>
              navigation.replace('HospitalStay', { stayId: stay.id })
            }
          />
        </>
      ) : (
        <Banner
          icon="home-outline"
          message="This stay has ended."
          isAnnounced
        />
      )}
    </Sheet>
  );
}
