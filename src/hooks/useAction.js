import { useCallback, useContext, useRef, useState } from 'react';
import { DialogContext } from '../context/contexts';
import { getErrorMessage } from '../domain/errors';

/**
 * Returns `[runAction, isRunning]`. `runAction(action)` awaits `action`, ignores further calls
 * meanwhile, and shows a failure in a dialog that stays until it is dismissed.
 */
export function useAction() {
  const { openDialog } = useContext(DialogContext);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    async action => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await action();
      } catch (error) {
        openDialog({
          type: 'error',
          props: { message: getErrorMessage(error) },
        });
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [openDialog],
  );

  return [runAction, isRunning];
}
