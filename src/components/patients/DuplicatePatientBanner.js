import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '../../domain/format/text';
import { getFirstName } from '../../domain/team/people';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useCaregiverList } from '../careTeam/useCaregiverList';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PatientProvider } from '../providers/PatientProvider';

function CopyRow() {
  const navigation = useNavigation();
  const { id: patientId, ownerId, role } = usePatient();
  const getCaregiverName = useCaregiverName();
  const caregiverList = useCaregiverList();
  const title = `With ${caregiverList}`;
  const subtitle = joinDetails([
    formatCount(useRecords('medication').length, 'medication'),
    `${formatCount(useRecords('doseLog').length, 'dose')} logged`,
  ]);
  return role === 'owner' ? (
    <ListRow
      title={title}
      subtitle={subtitle}
      action={
        <IconButton
          icon="delete-outline"
          color="error"
          label={`Delete the copy with ${caregiverList}`}
          onPress={() => navigation.navigate('DeletePatient', { patientId })}
        />
      }
    />
  ) : (
    <ListRow title={title} subtitle={subtitle}>
      <AppText variant="secondary">
        {`Only ${getCaregiverName(ownerId)} can delete this one`}
      </AppText>
    </ListRow>
  );
}

/** Says that `patients` appear to be one child, and leads to deleting the spare. */
export function DuplicatePatientBanner({ patients }) {
  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      title={`${getFirstName(patients[0].name)} is here more than once`}
      message="A dose logged on one doesn’t show on the other. Keep the one that everyone is on, copy over what it lacks, and delete the spare."
    >
      <ListCard>
        {patients.map(({ id }) => (
          <PatientProvider key={id} patientId={id}>
            <CopyRow />
          </PatientProvider>
        ))}
      </ListCard>
    </Banner>
  );
}
