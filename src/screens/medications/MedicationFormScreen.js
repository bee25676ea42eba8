import pick from 'lodash/pick';
import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FormSummary } from '../../components/medications/form/FormSummary';
import { NameField } from '../../components/medications/form/NameField';
import { NextDoseSwitch } from '../../components/medications/form/NextDoseSwitch';
import { useRetainedHolds } from '../../components/medications/form/useRetainedHolds';
import { useSaveQuestions } from '../../components/medications/form/useSaveQuestions';
import { getScheduleVersions } from '../../domain/medications/scheduleVersions';
import { RouteField } from '../../components/medications/form/RouteField';
import { ScheduleListField } from '../../components/medications/form/ScheduleListField';
import { MedicationMissing } from '../../components/medications/MedicationMissing';
import { isFinished } from '../../components/medications/statuses';
import { useMedicationStatus } from '../../components/medications/useMedicationStatus';
import { PhotosField } from '../../components/photos/PhotosField';
import { useMedicationPhotos } from '../../components/photos/useMedicationPhotos';
import { UserFacingError, getErrorMessage } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  createMedicationFormSchema,
  getMinimumDate,
  toMedicationFormValues,
} from '../../schemas/medication';

const PLAN_FIELD_NAMES = ['schedules', 'active', 'stoppedAt'];
const SAVE_LABELS = { submitLabel: 'Save medication' };
const MODE_LABELS = {
  create: { ...SAVE_LABELS, title: 'Add medication' },
  edit: { ...SAVE_LABELS, title: 'Edit medication' },
  details: { ...SAVE_LABELS, title: 'Edit medication' },
  restart: { title: 'Restart medication', submitLabel: 'Restart medication' },
};
const RESUME_LABELS = {
  title: 'Resume medication',
  submitLabel: 'Save and resume',
};

function getIntroduction({ medication, mode, isResuming, today }) {
  if (
    mode !== 'details' &&
    medication &&
    getScheduleVersions(medication, today)
  ) {
    return 'This has two versions. Enter the dose from the label and check the days and times. Saving replaces both.';
  }
  if (isResuming) {
    return 'Enter the amount that your care team gave you. It stays on hold until you save.';
  }
  return mode === 'restart'
    ? 'This is filled in from last time. Check the dose and dates against the label.'
    : null;
}

function MedicationForm({ editor, mode, isResuming }) {
  const medication = editor.record;
  const target = { baseMedication: medication, isResuming };
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const { today, timeZone, uses24HourClock } = useFormatters();
  const [runAction] = useAction();
  const askSaveQuestions = useSaveQuestions(target);
  const storedPhotos = useMedicationPhotos(medication?.id);
  // Fixed when the form opens, so that midnight does not turn a prefilled date into an error.
  const [context] = useState({
    mode,
    medication,
    today,
    timeZone,
    uses24HourClock,
    photos: storedPhotos,
  });
  const holds = useRetainedHolds(target);
  const form = useSchemaForm(
    createMedicationFormSchema(context),
    toMedicationFormValues(medication, context),
  );

  async function savePhotos({ patientId, id: medicationId }, photos) {
    const keptIds = photos.map(photo => photo.id);
    try {
      for (const photo of context.photos.filter(
        ({ id }) => !keptIds.includes(id),
      )) {
        await services.photos.deletePhoto(photo);
      }
      for (const photo of photos.filter(({ uri }) => uri)) {
        await services.photos.addPhoto({ ...photo, patientId, medicationId });
      }
    } catch (error) {
      throw new UserFacingError(
        `The medication was saved, but not all of its photos. ${getErrorMessage(error)}`,
        { cause: error },
      );
    }
  }

  async function saveMedication({ photos, ...enteredFields }) {
    const fields = await askSaveQuestions(enteredFields);
    if (!fields) {
      return false;
    }
    const storedMedication = await editor.saveRecord(fields, {
      createRecord: creation =>
        services.medications.createMedication({
          ...creation,
          holds,
          // The details form has no schedules, so a deleted medication returns as it had ended.
          fields:
            mode === 'details'
              ? { ...fields, ...pick(medication, PLAN_FIELD_NAMES) }
              : fields,
        }),
      updateRecord: () =>
        services.medications.updateMedication({
          medication,
          fields,
          isResuming,
        }),
    });
    // The medication is saved, so the form closes even if a photo fails.
    await runAction(() => savePhotos(storedMedication, photos));
    showSnackbar(
      `${storedMedication.name} ${isResuming ? 'resumed' : 'saved'}`,
    );
  }

  const introduction = getIntroduction({ ...context, isResuming });
  const hasSchedules = mode !== 'details';
  return (
    <FormScreen
      {...(isResuming ? RESUME_LABELS : MODE_LABELS[mode])}
      form={form}
      editor={editor}
      onSubmit={saveMedication}
      summary={<FormSummary target={target} mode={mode} />}
    >
      {introduction && <Banner message={introduction} />}
      <NameField nextName={hasSchedules && 'schedules.0.doseAmount'} />
      {hasSchedules ? (
        <ScheduleListField
          target={target}
          minimumDate={getMinimumDate(context)}
        />
      ) : (
        <RouteField />
      )}
      {(mode === 'create' || mode === 'restart') && <NextDoseSwitch />}
      <TextField
        name="instructions"
        label="Instructions (optional)"
        placeholder="Strength, with or without food, gloves"
        multiline
      />
      <PhotosField name="photos" storedPhotos={storedPhotos} />
    </FormScreen>
  );
}

function getMode(status, isRestart) {
  if (!isFinished(status)) {
    return 'edit';
  }
  return isRestart ? 'restart' : 'details';
}

/** Adds, edits, restarts or resumes a medication. Params: `{medicationId?, isRestart?, isResuming?}`. */
export function MedicationFormScreen({ route }) {
  const { medicationId, isRestart, isResuming } = route.params ?? {};
  const editor = useRecordEditor('medication', medicationId);
  const getStatus = useMedicationStatus();
  const [mode] = useState(() =>
    editor.record ? getMode(getStatus(editor.record), isRestart) : 'create',
  );
  return medicationId && !editor.record ? (
    <MedicationMissing />
  ) : (
    <MedicationForm editor={editor} mode={mode} isResuming={isResuming} />
  );
}
