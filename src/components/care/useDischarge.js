import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getDischargeEnd } from '../../domain/team/hospitalStays';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTakeoverOptions } from './useTakeoverOptions';

/**
 * Returns the actions that end the open `stay`. The family's first dose is the next one, also after
 * a change to the medications, unless the user chooses another.
 */
export function useDischarge(stay) {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { care } = useServices();
  const { chooseOption } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const { options, defaultOption } = useTakeoverOptions(stay);
  const [chosenValue, setChosenValue] = useState(null);
  const firstDose =
    options.find(({ value }) => value === chosenValue) ?? defaultOption;
  const { patientId } = stay;

  async function chooseFirstDose(title) {
    const value = await chooseOption({
      title,
      options,
      selectedValue: firstDose.value,
    });
    setChosenValue(value ?? chosenValue);
  }

  function endStay() {
    return runAction(async () => {
      const endsAt = getDischargeEnd({
        firstDoseAt: firstDose.value,
        doseTimes: options.map(({ value }) => value),
        now: clock.getNow(),
      });
      const stayIds = await care.endStay({ patientId, endsAt });
      showSnackbar(`Back home. The family’s first dose: ${firstDose.label}`, {
        label: 'Undo',
        onPress: () =>
          runAction(() => care.reopenStays({ patientId, stayIds })),
      });
      navigation.goBack();
    });
  }

  return { firstDoseLabel: firstDose.label, chooseFirstDose, endStay };
}
