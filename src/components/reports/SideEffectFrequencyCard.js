import { SIDE_EFFECT_KINDS } from '../../config/labels';
import { formatCount } from '../../domain/format/text';
import { FrequencyChart } from '../charts/FrequencyChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** How often each kind of side effect was logged. `counts` is `[{kind, count}]`. */
export function SideEffectFrequencyCard({ counts }) {
  const rows = counts.map(({ kind, count }) => ({
    label: SIDE_EFFECT_KINDS[kind].label,
    count,
  }));
  const description = rows
    .map(({ label, count }) => `${label} ${formatCount(count, 'time')}`)
    .join(', ');
  return (
    <Card>
      <AppText variant="rowTitle" role="heading">
        Side effects
      </AppText>
      <FrequencyChart
        rows={rows}
        accessibilityLabel={`Side effects chart. ${description}`}
      />
    </Card>
  );
}
