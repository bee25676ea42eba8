import { describeDoseAlert } from '../../domain/doses/warningDescriptions';
import { useAction } from '../../hooks/useAction';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useServices } from '../../hooks/useServices';
import { useCareTeamCall } from '../careTeam/useCareTeamCall';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { useDescriptionContext } from '../sync/useDescriptionContext';

const CLOSING_LINE =
  'Check with each other, and follow your care team’s instructions.';

/** The banner for a result of `listDoseAlerts`. Each phone dismisses it for itself. */
export function DoseAlertBanner({ alert }) {
  const { doses } = useServices();
  const careTeamCall = useCareTeamCall();
  const [runAction] = useAction();
  const { title, lines } = describeDoseAlert(alert, useDescriptionContext());
  const message = `${lines.join('\n')}\n\n${CLOSING_LINE}`;
  // The banner appears without user input, so a press in progress must not dismiss it.
  const isGuarded = usePressGuard(message, { isInitiallyGuarded: true });
  return (
    <Banner tone="warning" title={title} message={message} isAnnounced>
      <ButtonRow>
        <AppButton
          label="We’ve checked"
          accessibilityLabel={`We’ve checked: ${title}`}
          variant="outlined"
          isDisabled={isGuarded}
          onPress={() => runAction(() => doses.dismissAlert(alert))}
        />
        <AppButton {...careTeamCall} isDisabled={isGuarded} />
      </ButtonRow>
    </Banner>
  );
}
