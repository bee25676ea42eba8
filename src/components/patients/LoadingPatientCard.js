import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** Stands for a patient whose first sync is at `progress`, from 0 to 1. */
export function LoadingPatientCard({ progress }) {
  const problem = useConnectionProblem();
  return (
    <Card>
      <AppText variant="rowTitle">Getting a child’s history</AppText>
      <ProgressBar progress={progress} label="Getting a child’s history" />
      <AppText variant="secondary">
        {problem
          ? `${problem.title}, so this is paused.`
          : 'You can open it once every dose and entry is here.'}
      </AppText>
    </Card>
  );
}
