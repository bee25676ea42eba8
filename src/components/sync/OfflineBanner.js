import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { Banner } from '../common/Banner';

/** While the server is unreachable, says why, followed by `message` on what needs a connection. */
export function OfflineBanner({ message }) {
  const problem = useConnectionProblem();
  return problem ? (
    <Banner
      icon={problem.icon}
      message={`${problem.title}. ${message}`}
      isAnnounced
    />
  ) : null;
}
