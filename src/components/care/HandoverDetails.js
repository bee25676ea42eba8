import { useNavigation } from '@react-navigation/native';
import { formatTimePhrase } from '../../domain/doses/doseDescriptions';
import { describeHandover } from '../../domain/team/handovers';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { PendingBadge } from '../common/PendingBadge';
import { Sheet } from '../layout/Sheet';

/** A handover with its note and author, and the buttons that end or replace it. */
export function HandoverDetails({ handover, isEnded, onEdit }) {
  const navigation = useNavigation();
  const { care } = useServices();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const getCaregiverName = useCaregiverName();
  const context = { ...useFormatters(), getCaregiverName };
  const name = getCaregiverName(handover.caregiverId);

  function endHandover() {
    return runAction(async () => {
      await care.endHandover(handover);
      showSnackbar('Handover ended');
      navigation.goBack();
    });
  }

  return (
    <Sheet
      icon="account-heart"
      tone="primary"
      title={
        isEnded ? `No longer with ${name}` : describeHandover(handover, context)
      }
    >
      {handover.note ? <Banner tone="info" message={handover.note} /> : null}
      <AppText color="onSurfaceVariant">
        {isEnded
          ? 'Everyone gets their usual reminders again.'
          : `${getCaregiverName(handover.by)} set this ${formatTimePhrase(handover.startsAt, context)}. Until it ends, everyone but ${name} gets only late reminders and alerts.`}
      </AppText>
      {handover.isPending && <PendingBadge />}
      <ButtonRow>
        {!isEnded && (
          <AppButton label="End now" variant="outlined" onPress={endHandover} />
        )}
        <AppButton
          label={isEnded ? 'New handover' : 'Change'}
          onPress={onEdit}
        />
      </ButtonRow>
    </Sheet>
  );
}
