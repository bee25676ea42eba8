import { createCalendarService } from './services/calendar/createCalendarService';
import { createCareService } from './services/care/createCareService';
import { createCore } from './services/createCore';
import { createDoseAlertNotifier } from './services/doses/createDoseAlertNotifier';
import { createDoseService } from './services/doses/createDoseService';
import { createLifecycleService } from './services/lifecycle/createLifecycleService';
import { dispatchClockTicks } from './services/lifecycle/dispatchClockTicks';
import { createMedicationService } from './services/medications/createMedicationService';
import { createNotificationService } from './services/notifications/createNotificationService';
import { createPasskeyService } from './services/passkeys/createPasskeyService';
import { createPatientService } from './services/patients/createPatientService';
import { createTeamService } from './services/patients/createTeamService';
import { createPdfService } from './services/pdf/createPdfService';
import { createPhotoService } from './services/photos/createPhotoService';
import { createRecordService } from './services/records/createRecordService';
import { createReminderService } from './services/reminders/createReminderService';
import { createResourceService } from './services/resources/createResourceService';
import { createSessionService } from './services/session/createSessionService';
import { createSettingsService } from './services/settings/createSettingsService';

/**
 * The composition root. It does no I/O; call `services.lifecycle.launch()` to load the state.
 * @returns {{store: import('@reduxjs/toolkit').Store, services: object}}
 */
export function createServices(adapters) {
  const core = createCore(adapters);
  const { store, apiClient } = core;
  const { syncNow, dismissNotice, dismissLostWrites } = core.sync;
  dispatchClockTicks(core);

  const session = createSessionService(core);
  const sharedServices = {
    lifecycle: createLifecycleService(core),
    records: createRecordService(core),
    sync: { syncNow, dismissNotice, dismissLostWrites },
    settings: createSettingsService(core),
  };
  const dependencies = { adapters, store, apiClient, ...sharedServices };

  const services = {
    ...sharedServices,
    session,
    patients: createPatientService({
      ...core,
      records: sharedServices.records,
    }),
    team: createTeamService(core),
    care: createCareService(dependencies),
    doses: createDoseService(dependencies),
    medications: createMedicationService(dependencies),
    photos: createPhotoService(dependencies),
    calendar: createCalendarService(dependencies),
    reminders: createReminderService(dependencies),
    notifications: createNotificationService(dependencies),
    passkeys: createPasskeyService({ ...dependencies, session }),
    pdf: createPdfService(dependencies),
    resources: createResourceService(dependencies),
  };
  createDoseAlertNotifier({
    ...dependencies,
    notifications: services.notifications,
  });
  return { store, services };
}
