import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/** A `Banner` that stays until the user dismisses the notice `noticeId`. */
export function DismissibleNotice({ noticeId, children, ...props }) {
  const { sync } = useServices();
  const [runAction] = useAction();
  return (
    <Banner isAnnounced {...props}>
      {children}
      <AppButton
        label="Dismiss"
        accessibilityLabel={`Dismiss: ${props.title}`}
        variant="outlined"
        onPress={() => runAction(() => sync.dismissNotice(noticeId))}
      />
    </Banner>
  );
}
