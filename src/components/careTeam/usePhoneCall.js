import { UserFacingError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';

/** Returns `callPhoneNumber(phoneNumber)`. On a device that cannot call, it shows the number. */
export function usePhoneCall() {
  const { systemLinks } = useAdapters();
  const [runAction] = useAction();
  return phoneNumber =>
    runAction(async () => {
      try {
        await systemLinks.callPhoneNumber(phoneNumber);
      } catch (cause) {
        throw new UserFacingError(
          `This device can’t start the call. Dial ${phoneNumber}.`,
          { cause },
        );
      }
    });
}
