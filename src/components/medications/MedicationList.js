import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { ScrollContent, contentStyles } from '../layout/ScrollContent';
import { MedicationRow } from './MedicationRow';
import { useMedicationStatus } from './useMedicationStatus';

const SECTIONS = [
  { title: 'On hold', statuses: ['held'] },
  { title: 'Active', statuses: ['active'] },
  { title: 'Stopped or ended', statuses: ['stopped', 'ended'] },
];

function NoMedications({ onAdd }) {
  const firstName = getFirstName(usePatient().name);
  return (
    <ScrollContent>
      <EmptyState
        title="No medications yet"
        message={`Add what ${firstName} takes, and everyone on the team sees each dose when it is due.`}
      >
        <AppButton label="Add a medication" icon="pill" onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
}

/** The patient's medications by status and name, with its own scrolling. */
export function MedicationList() {
  const navigation = useNavigation();
  const getStatus = useMedicationStatus();
  const refreshProps = useRefresh();
  const medications = useRecords('medication');
  const openForm = () => navigation.navigate('MedicationForm');
  if (medications.length === 0) {
    return <NoMedications onAdd={openForm} />;
  }

  const items = sortBy(medications, ({ name }) => name.toLowerCase(), 'id').map(
    medication => ({ medication, status: getStatus(medication) }),
  );
  const sections = SECTIONS.map(({ title, statuses }) => ({
    key: title,
    title,
    data: items.filter(item => statuses.includes(item.status)),
  })).filter(section => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={item => item.medication.id}
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <MedicationRow {...item} />
        </Card>
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} />
      )}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[contentStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
