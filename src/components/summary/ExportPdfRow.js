import { ActivityIndicator } from 'react-native-paper';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { usePdfExport } from './usePdfExport';

/** A card that builds the summary PDF and opens the share sheet. */
export function ExportPdfRow() {
  const [exportPdf, isExporting] = usePdfExport();
  return (
    <ListCard>
      <ListRow
        icon="file-export-outline"
        tone="primary"
        title="Export PDF"
        subtitle={
          isExporting
            ? 'Making the PDF…'
            : 'A summary to bring to the next visit'
        }
        trailing={isExporting && <ActivityIndicator size={20} aria-hidden />}

        aria-busy={isExporting}
        onPress={exportPdf}
      />
    </ListCard>
  );
}
