import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';

/** Loads the user's passkeys. `passkeys` and `errorMessage` are both absent during the first load. */
export function usePasskeyList() {
  const { passkeys: passkeyService } = useServices();
  const [result, setResult] = useState({});
  const requestCountRef = useRef(0);

  const reloadPasskeys = useCallback(async () => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    const nextResult = await passkeyService.listPasskeys().then(
      passkeys => ({ passkeys }),
      error => ({ errorMessage: getErrorMessage(error) }),
    );
    if (requestNumber === requestCountRef.current) {
      setResult(nextResult);
    }
  }, [passkeyService]);

  useEffect(() => {
    reloadPasskeys();
  }, [reloadPasskeys]);

  return { ...result, reloadPasskeys };
}
