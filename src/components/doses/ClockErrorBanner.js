import { useSelector } from 'react-redux';
import { formatDuration } from '../../domain/format/dateFormats';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { selectNow } from '../../store/selectors';
import { selectClockError } from '../../store/selectors/clockSelectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/** States that the phone's clock is wrong, and opens the device settings. */
export function ClockErrorBanner() {
  const { systemLinks } = useAdapters();
  const [runAction] = useAction();
  const offsetHours = useSelector(state => {
    const clockError = selectClockError(state, selectNow(state));
    return clockError && Math.round(clockError.offsetMinutes / 60);
  });
  if (!offsetHours) {
    return null;
  }
  const offset = formatDuration(Math.abs(offsetHours) * 60);
  return (
    <Banner
      tone="error"
      icon="clock-alert-outline"
      title="This phone’s clock is wrong"
      message={`It is about ${offset} ${offsetHours > 0 ? 'ahead' : 'behind'}, so the doses shown may be the wrong ones. You can’t log a dose or change the plan until it is right. Set Date & Time to automatic in the phone’s settings.`}
      isAnnounced
    >
      <AppButton
        label="Open settings"
        onPress={() => runAction(systemLinks.openDateSettings)}
      />
    </Banner>
  );
}
