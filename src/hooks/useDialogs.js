import { useContext, useMemo } from 'react';
import { DialogContext } from '../context/contexts';

/**
 * Returns dialogs that resolve to the answer after they have closed.
 * - `confirm({title, message?, confirmLabel, cancelLabel?, isDestructive?, isCautionary?, icon?,
 *   content?})`: a boolean.
 * - `chooseOption({title, message?, selectedValue?, options})`: an option's `value`, or null. An
 *   option is `{value, label, description?, icon?, tone?, avatarName?, leading?, isDestructive?}`.
 * - `pickDate({title, value, minimumDate?, maximumDate?})`: `YYYY-MM-DD`, or null.
 * - `pickTime({title, value})`: `HH:mm`, or null.
 */
export function useDialogs() {
  const openDialog = useContext(DialogContext);
  return useMemo(
    () => ({
      confirm: async props =>
        (await openDialog({ type: 'confirm', props })) === true,
      chooseOption: props => openDialog({ type: 'options', props }),
      pickDate: props =>
        openDialog({ type: 'picker', props: { ...props, mode: 'date' } }),
      pickTime: props =>
        openDialog({ type: 'picker', props: { ...props, mode: 'time' } }),
    }),
    [openDialog],
  );
}
