import { useSelector } from 'react-redux';
import { formatCount, joinSentences } from '../../domain/format/text';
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
      message={joinSentences([
        'This version is too old to show doses correctly. Update it in your phone’s app store, and don’t delete it first.',
        unsentCount > 0 &&
          `${formatCount(unsentCount, 'unsent entry is', 'unsent entries are')} safe on this phone and will be sent after the update.`,
        'Until then, check with the other caregivers before you give a dose.',
      ])}
      buttonLabel="Check again"
      onPress={sync.syncNow}
    />
  );
}
