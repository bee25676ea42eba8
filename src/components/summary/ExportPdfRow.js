import { ActivityIndicator } from 'react-native-paper';
import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** A card that builds the PDF and opens the share sheet. `dayCount` adds a report of that period. */
export function ExportPdfRow({ dayCount }) {
  const { pdf } = useServices();
  const { id: patientId } = usePatient();
  const temperatureUnit = useTemperatureUnit();
  const [runAction, isExporting] = useAction();
  const description = dayCount
    ? `The summary and the last ${dayCount} days`
    : 'This summary, to send or print';
  return (
    <ListCard>
      <ListRow
        icon="file-export-outline"
        tone="primary"
        title="Export PDF"
        subtitle={isExporting ? 'Making the PDF…' : description}
        trailing={isExporting && <ActivityIndicator size={20} aria-hidden />}
        aria-busy={isExporting}
        onPress={() =>
          runAction(() =>
            pdf.exportSummary({ patientId, temperatureUnit, dayCount }),
          )
        }
      />
    </ListCard>
  );
}
