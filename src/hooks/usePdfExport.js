import { useAction } from './useAction';
import { usePatient } from './usePatient';
import { useServices } from './useServices';
import { useTemperatureUnit } from './useTemperatureUnit';

/** Returns `[exportPdf, isExporting]` for the patient's summary. */
export function usePdfExport() {
  const { pdf } = useServices();
  const patient = usePatient();
  const temperatureUnit = useTemperatureUnit();
  const [runAction, isExporting] = useAction();
  const exportPdf = () =>
    runAction(() =>
      pdf.exportSummary({ patientId: patient.id, temperatureUnit }),
    );
  return [exportPdf, isExporting];
}
