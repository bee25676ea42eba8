import { useStore } from 'react-redux';
import { describeSignOutRemoval } from '../../domain/calendar/calendarDescriptions';
import { joinSentences } from '../../domain/format/text';
import { describeUnsentLoss } from '../../domain/records/syncStatus';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/** Asks for a new sign-in, and offers to erase the expired session's data instead. */
export function ExpiredSessionBanner({ onClear }) {
  const store = useStore();
  const { calendar, session } = useServices();
  const { confirm } = useDialogs();
  const [runAction] = useAction();

  async function clearPhone() {
    const isConfirmed = await confirm({
      title: 'Clear this phone?',
      message: joinSentences([
        describeUnsentLoss(selectUnsentCounts(store.getState())),
        describeSignOutRemoval({
          canRemoveEvents: await calendar.canRemoveEvents(),
        }),
      ]),
      icon: 'cellphone-remove',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut();
      onClear();
    }
  }

  return (
    <Banner
      icon="lock-clock"
      title="Please sign in again"
      message="Use the same e-mail address, and anything you haven’t sent yet will be sent."
      isAnnounced
    >
      <AppButton
        label="Clear this phone instead"
        variant="outlined"
        onPress={() => runAction(clearPhone)}
      />
    </Banner>
  );
}
