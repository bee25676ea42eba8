import { useState } from 'react';
import { GoingHomeForm } from '../../components/care/GoingHomeForm';
import { useOpenStay } from '../../components/care/useCare';
import { AppButton } from '../../components/common/AppButton';
import { Sheet } from '../../components/layout/Sheet';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';

/** Ends the open hospital stay. A notification can open it after someone else has done that. */
export function GoingHomeSheet({ navigation }) {
  const { name } = usePatient();
  const stay = useOpenStay();
  const [openedStay] = useState(stay);
  return openedStay ? (
    <GoingHomeForm stay={stay ?? openedStay} isOpen={Boolean(stay)} />
  ) : (
    <Sheet
      icon="home-outline"
      tone="primary"
      title={`${getFirstName(name)} is back home`}
      message="The hospital stay has ended, and doses are due as planned."
    >
      <AppButton
        label="See what changed"
        onPress={() => navigation.replace('Activity')}
      />
    </Sheet>
  );
}
