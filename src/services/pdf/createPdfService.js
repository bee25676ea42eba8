import { UserFacingError } from '../../domain/errors';
import { renderPdfHtml } from '../../domain/pdf/renderPdfHtml';
import {
  selectPeriodReport,
  selectSummary,
} from '../../store/selectors/summarySelectors';
import { selectStaleSyncTime } from '../../store/selectors/syncSelectors';

/** Creates the service that renders a patient's summary on the phone and shares it. */
export function createPdfService({
  adapters: { clock, pdfRenderer, shareSheet },
  store,
  lifecycle,
}) {
  // The receiving app reads the file after the share sheet closes, so it is deleted later.
  for (const eventName of ['launch', 'patientRemoved', 'signOut']) {
    lifecycle.addListener(eventName, () => pdfRenderer.removePdfs());
  }

  /** Shares the summary, followed by the record of the last `dayCount` days if that is given. */
  async function exportSummary({ patientId, temperatureUnit, dayCount }) {
    const state = store.getState();
    const options = {
      now: clock.getNow(),
      uses24HourClock: clock.uses24HourClock(),
      temperatureUnit,
      staleSyncTime: selectStaleSyncTime(state),
    };
    const summary = selectSummary(state, patientId, options);
    const periodReport =
      dayCount &&
      selectPeriodReport(state, patientId, { ...options, dayCount });
    try {
      await pdfRenderer.removePdfs();
      const path = await pdfRenderer.renderPdf({
        html: renderPdfHtml(summary, periodReport),
        fileName: `${summary.name} care summary ${summary.date}`,
      });
      await shareSheet.shareFile({
        path,
        mimeType: 'application/pdf',
        title: 'Care summary',
      });
    } catch (cause) {
      throw new UserFacingError(
        'The PDF couldn’t be shared. Check that the phone has free space, then try again.',
        { cause },
      );
    }
  }

  return { exportSummary };
}
