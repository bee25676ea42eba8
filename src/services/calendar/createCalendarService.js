import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { digestText } from '../../domain/calendar/hashes';
import { countMinutesBetween } from '../../domain/time/dates';
import { selectSettings, selectSyncStatus } from '../../store/selectors';
import {
  calendarActions,
  selectCalendarState,
} from '../../store/slices/calendarSlice';
import { createReconciler } from '../createReconciler';
import { removeAllEvents, syncEvents } from './calendarRuns';
import { createLinkStorage } from './createLinkStorage';
import { selectDesiredCalendar } from './selectDesiredCalendar';

const SETTING_NAMES = ['calendarSync', 'calendarId', 'showMedicationNames'];
const LONG_RUN_CHANGE_COUNT = 8;
const RECENT_SYNC_MINUTES = 1;

function selectIsRecentlySynced(state, now) {
  const { lastSyncedAt } = selectSyncStatus(state);
  return (
    lastSyncedAt !== null &&
    countMinutesBetween(lastSyncedAt, now) <= RECENT_SYNC_MINUTES
  );
}

/** Reconciles the phone's calendar with the care plans while the setting is on. */
export function createCalendarService({
  adapters: { deviceCalendar, keyValueStorage, pushGateway, clock },
  store,
  lifecycle,
  settings,
}) {
  const linkStorage = createLinkStorage(keyValueStorage);
  // A newly chosen calendar is searched once for the events of an earlier installation.
  let unsearchedCalendarId = null;

  const getCalendarState = () => selectCalendarState(store.getState());

  function reportProgress(progress) {
    if (progress.totalCount >= LONG_RUN_CHANGE_COUNT) {
      store.dispatch(calendarActions.setProgress(progress));
    }
  }

  async function runSync() {
    const now = clock.getNow();
    const state = store.getState();
    const desired = selectDesiredCalendar(state, now);
    const run = {
      deviceCalendar,
      linkStorage,
      desired,
      writer: {
        userId: desired.userId,
        writerId: digestText(await pushGateway.register()),
        calendarId: desired.calendarId,
        isFullSearch:
          desired.isEnabled && desired.calendarId === unsearchedCalendarId,
        isRecentlySynced: selectIsRecentlySynced(state, now),
        now,
      },
      onProgress: reportProgress,
    };
    if (!desired.isEnabled) {
      const syncProblem = await removeAllEvents(run);
      return { syncProblem, summary: null, syncedAt: null };
    }
    const result = await syncEvents(run);
    if (result.summary && desired.calendarId === unsearchedCalendarId) {
      unsearchedCalendarId = null;
    }
    return result;
  }

  async function runReconciliation() {
    const { calendarSync } = selectSettings(store.getState());
    const result = await runSync().catch(() => ({
      syncProblem: calendarSync ? 'syncFailed' : 'removalFailed',
    }));
    const links = await linkStorage.loadLinks().catch(() => []);
    const linkedPatientIds = uniq(links.map(({ patientId }) => patientId));
    store.dispatch(calendarActions.finishRun({ ...result, linkedPatientIds }));
    return result.syncProblem === null;
  }

  const { requestRun } = createReconciler({
    store,
    clock,
    lifecycle,
    selectInputs: state => [
      pick(selectSettings(state), SETTING_NAMES),
      selectIsRecentlySynced(state, clock.getNow()),
    ],
    runReconciliation,
  });

  /** Lists the calendars that can be a target, and stores the reason if there is none. */
  async function checkSetup(hasPermission) {
    if (!hasPermission) {
      store.dispatch(calendarActions.setSetupProblem('permissionDenied'));
      return [];
    }
    const allCalendars = await deviceCalendar.listCalendars();
    const calendars = allCalendars.filter(calendar => calendar.isWritable);
    const setupProblem = calendars.length > 0 ? null : 'noWritableCalendar';
    store.dispatch(calendarActions.setSetupProblem(setupProblem));
    return sortBy(calendars, [
      calendar => !calendar.isPrimary,
      'accountName',
      'title',
    ]);
  }

  // The user may have solved the problem in the device settings.
  lifecycle.addListener('foreground', async () => {
    if (getCalendarState().setupProblem) {
      await checkSetup(await deviceCalendar.hasPermission());
    }
  });
  lifecycle.addListener('signOut', () => {
    store.dispatch(calendarActions.setSetupProblem(null));
  });

  return {
    /** Asks for permission, and resolves with the writable calendars, the default one first. */
    async requestAccess() {
      return checkSetup(await deviceCalendar.requestPermission());
    },

    /** Turns sync on with `calendarId` as the target, or moves the events to it. */
    async enableSync(calendarId) {
      unsearchedCalendarId = calendarId;
      await settings.updateSettings({ calendarSync: true, calendarId });
      requestRun();
    },

    /** Turns sync off, which removes every event that this user's app wrote. */
    disableSync: () => settings.updateSettings({ calendarSync: false }),

    /** Resolves to false if events would stay after a sign-out, for lack of calendar access. */
    async canRemoveEvents() {
      return (
        getCalendarState().linkedPatientIds.length === 0 ||
        deviceCalendar.hasPermission()
      );
    },

    /** Runs a sync now. Never rejects; the result is in the store. */
    syncCalendar: requestRun,
  };
}
