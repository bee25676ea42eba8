import { describeAdministration } from '../../domain/doses/doseDescriptions';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useServices } from '../../hooks/useServices';
import { useCareTeamCall } from '../careTeam/useCareTeamCall';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';

/** The alert for a result of `listCloseLogPairs`. Each phone dismisses it for itself. */
export function CloseLogsBanner({ pair: { key, doseLogs } }) {
  const { doses } = useServices();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const careTeamCall = useCareTeamCall();
  const [runAction] = useAction();
  // The banner appears without user input, so a press in progress must not dismiss it.
  const isGuarded = usePressGuard(key, { isInitiallyGuarded: true });
  const title = `Two people logged ${doseLogs[0].medicationName}`;
  const lines = [
    ...doseLogs.map(doseLog =>
      describeAdministration(doseLog, { ...formatters, getCaregiverName }),
    ),
    'Check with each other. If it was given twice, follow your care team’s instructions.',
  ];
  return (
    <Banner tone="warning" title={title} message={lines.join('\n')} isAnnounced>
      <ButtonRow>
        <AppButton
          label="We’ve checked"
          accessibilityLabel={`We’ve checked: ${title}`}
          variant="outlined"
          isDisabled={isGuarded}
          onPress={() => runAction(() => doses.dismissCloseLogPair(key))}
        />
        <AppButton {...careTeamCall} isDisabled={isGuarded} />
      </ButtonRow>
    </Banner>
  );
}
