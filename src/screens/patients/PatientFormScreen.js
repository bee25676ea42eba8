import pick from 'lodash/pick';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/common/AppText';
import { FormScreen } from '../../components/forms/FormScreen';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FeverFields } from '../../components/patients/FeverFields';
import { PatientFields } from '../../components/patients/PatientFields';
import { TimeZoneField } from '../../components/patients/TimeZoneField';
import { useTimeZoneConfirmation } from '../../components/patients/useTimeZoneConfirmation';
import { WeightFields } from '../../components/patients/WeightFields';
import { PatientProvider } from '../../components/providers/PatientProvider';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { DASHBOARD_STATE } from '../../config/navigationStates';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import {
  createPatientFormSchema,
  toPatientFormValues,
} from '../../schemas/patient';
import { selectRecord } from '../../store/selectors';

const CREATE_FIELD_NAMES = [
  'name',
  'dateOfBirth',
  'diagnosis',
  'allergies',
  'timeZone',
];

function usePatientForm(patient) {
  const context = {
    now: useNow(),
    timeZone: useFormatters().timeZone,
    weightUnit: useTemperatureUnit() === 'F' ? 'lb' : 'kg',
    patient,
  };
  return useSchemaForm(
    createPatientFormSchema(context),
    toPatientFormValues(patient, context),
  );
}

function NewPatientForm({ navigation }) {
  const store = useStore();
  const { patients, records } = useServices();
  const [id] = useState(() => createUuid());
  const form = usePatientForm();

  async function createPatient(values) {
    const fields = pick(values, CREATE_FIELD_NAMES);
    await patients.createPatient({ id, ...fields });
    // If an earlier attempt reached the server, it ignored this one and any edit made in between.
    const record = selectRecord(store.getState(), id, 'patient', id);
    await records.updateRecord({ entityType: 'patient', record, fields });
    await patients.openPatient(id);
  }

  return (
    <FormScreen
      title="Add a child"
      form={form}
      submitLabel="Save"
      onSubmit={createPatient}
      onSaved={() => navigation.reset(DASHBOARD_STATE)}
    >
      <OfflineBanner message="Adding a child needs a connection." />
      <PatientFields />
      <TimeZoneField />
    </FormScreen>
  );
}

function EditPatientForm() {
  const { patients } = useServices();
  const { showSnackbar } = useSnackbar();
  const confirmTimeZone = useTimeZoneConfirmation();
  const editor = useRecordEditor('patient', usePatient().id);
  const form = usePatientForm(editor.record);

  async function updatePatient(fields) {
    const hasNewTimeZone = fields.timeZone !== editor.record.timeZone;
    if (hasNewTimeZone && !(await confirmTimeZone(fields.timeZone))) {
      return false;
    }
    await patients.updatePatient(editor.record, fields);
    showSnackbar('Details saved');
    return true;
  }

  return (
    <FormScreen
      title="Edit details"
      form={form}
      submitLabel="Save"
      editor={editor}
      onSubmit={updatePatient}
    >
      <PatientFields />
      <WeightFields />
      <AppText variant="sectionTitle">Fever</AppText>
      <FeverFields />
      <AppText variant="sectionTitle">Dose times</AppText>
      <TimeZoneField />
    </FormScreen>
  );
}

/** Adds a patient, or edits the patient `patientId`. */
export function PatientFormScreen({ navigation, route }) {
  const patientId = route.params?.patientId;
  return patientId ? (
    <PatientProvider patientId={patientId}>
      <EditPatientForm />
    </PatientProvider>
  ) : (
    <NewPatientForm navigation={navigation} />
  );
}
