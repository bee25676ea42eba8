import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/format/text';
import { useServices } from '../../hooks/useServices';
import { selectUnsentLoss } from '../../store/selectors/unsentSelectors';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces the app while the server requires a newer version. The queue stays in storage. */
export function UpdateScreen() {
  const { sync } = useServices();
  const unsentCount = useSelector(state => selectUnsentLoss(state).unsentCount);
  return (
    <RecoveryScreen
      title="Please update Goldcrest"
      message={[
        'This version is too old to show doses correctly. Update it in your phone’s app store without deleting it. Until then, check with the other caregivers before you give a dose.',
        unsentCount > 0 &&
          `${formatCount(unsentCount, 'unsent entry is', 'unsent entries are')} safe on this phone and will be sent after the update.`,
      ]
        .filter(Boolean)
        .join('\n\n')}
      buttonLabel="Check again"
      onPress={sync.syncNow}
    />
  );
}
