import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** Stands for a patient whose first sync is at `progress`, from 0 to 1. */
export function LoadingPatientCard({ progress }) {
  return (
    <Card>
      <AppText variant="rowTitle">Getting a child’s history</AppText>
      <ProgressBar progress={progress} label="Getting a child’s history" />
      <AppText variant="secondary">
        It opens once everything is here, so that no given dose looks due.
      </AppText>
    </Card>
  );
}
