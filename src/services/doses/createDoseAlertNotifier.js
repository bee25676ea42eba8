import maxBy from 'lodash/maxBy';
import { sortBySeverity } from '../../domain/doses/doseWarnings';
import { getFirstName } from '../../domain/team/people';
import { selectPatients } from '../../store/selectors';
import { selectDoseAlerts } from '../../store/selectors/doseWarningSelectors';
import { createReconciler } from '../createReconciler';

// The texts name no drug, because they appear on the lock screen.
const TITLES = {
  held: 'A dose was given during a hold',
  heldDose: 'A dose was given despite a hold',
  stopped: 'A dose was given after a stop',
  dailyMaximum: 'More doses were logged than the label says',
  interval: 'Doses were logged close together',
  plannedCount: 'More doses were logged than planned',
};

/** Returns the notification of `alert`. Its id changes when a newer log joins the alert. */
function toNotification({ warnings }, patient) {
  const [{ type }] = sortBySeverity(warnings);
  const newestLog = maxBy(
    warnings.flatMap(({ doseLogs }) => doseLogs),
    'createdAt',
  );
  return {
    id: `doseAlert/${type}/${newestLog.id}`,
    patientId: patient.id,
    title: TITLES[type],
    body: `Open Goldcrest to check ${getFirstName(patient.name)}’s doses.`,
  };
}

/** Shows a notification for each new result of `selectDoseAlerts`, of any patient. */
export function createDoseAlertNotifier({
  adapters: { clock },
  store,
  lifecycle,
  notifications,
}) {
  async function showAlerts() {
    const state = store.getState();
    for (const patient of selectPatients(state)) {
      for (const alert of selectDoseAlerts(state, patient.id, clock.getNow())) {
        await notifications.showAlert(toNotification(alert, patient));
      }
    }
    return true;
  }

  createReconciler({
    store,
    clock,
    lifecycle,
    selectInputs: state =>
      selectPatients(state).map(({ id }) =>
        selectDoseAlerts(state, id, clock.getNow()),
      ),
    runReconciliation: showAlerts,
  });
}
