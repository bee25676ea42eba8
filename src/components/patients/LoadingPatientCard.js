import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** Stands for a patient whose first sync is at `progress`, from 0 to 1. */
export function LoadingPatientCard({ progress }) {
  const isOnline = useIsOnline();
  return (
    <Card>
      <AppText variant="rowTitle">Getting a child’s history</AppText>
      <ProgressBar progress={progress} label="Getting a child’s history" />
      <AppText variant="secondary">
        {isOnline
          ? 'You can open it once every dose and entry is here.'
          : 'Paused until you’re back online.'}
      </AppText>
    </Card>
  );
}
