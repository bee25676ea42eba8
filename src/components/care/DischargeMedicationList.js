import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { MedicationRow } from '../medications/MedicationRow';
import { isFinished } from '../medications/statuses';
import { useMedicationStatus } from '../medications/useMedicationStatus';

/** The current medications, each of which opens for a change, and a row that adds one. */
export function DischargeMedicationList() {
  const navigation = useNavigation();
  const getStatus = useMedicationStatus();
  const medications = sortBy(
    useRecords('medication').filter(
      medication => !isFinished(getStatus(medication)),
    ),
    ({ name }) => name.toLowerCase(),
  );
  return (
    <ListCard>
      {medications.map(medication => (
        <MedicationRow
          key={medication.id}
          medication={medication}
          status={getStatus(medication)}
          hasChevron={false}
          badge={
            <AppText variant="label" color="primary">
              Change
            </AppText>
          }
        />
      ))}
      <ListRow
        icon="plus"
        tone="primary"
        title="Add a medication"
        hasChevron={false}
        onPress={() => navigation.navigate('MedicationForm')}
      />
    </ListCard>
  );
}
