import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../common/Banner';

/** While offline, says so, followed by `message` on what needs a connection. */
export function OfflineBanner({ message }) {
  return useIsOnline() ? null : (
    <Banner
      icon="cloud-off-outline"
      message={`You’re offline. ${message}`}
      isAnnounced
    />
  );
}
