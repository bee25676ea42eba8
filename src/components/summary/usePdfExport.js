import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';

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
