import { UserFacingError } from '../../domain/errors';
import { renderPdfHtml } from '../../domain/pdf/renderPdfHtml';
import { selectSummary } from '../../store/selectors/summarySelectors';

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

  async function exportSummary({ patientId, temperatureUnit }) {
    const summary = selectSummary(store.getState(), patientId, {
      now: clock.getNow(),
      uses24HourClock: clock.uses24HourClock(),
      temperatureUnit,
    });
    try {
      await pdfRenderer.removePdfs();
      const path = await pdfRenderer.renderPdf({
        html: renderPdfHtml(summary),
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
