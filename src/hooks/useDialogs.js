import { useContext, useMemo } from 'react';
import { DialogContext } from '../context/contexts';
import { usePatient } from './usePatient';

/**
 * Returns dialogs that resolve to the answer after they have closed. Each belongs to the calling
 * screen's patient.
 * - `confirm({title, message?, confirmLabel, cancelLabel?, isDestructive?, isCautionary?, icon?,
 *   content?})`: a boolean.
 * - `chooseOption({title, message?, selectedValue?, options})`: an option's `value`, or null. An
 *   option is `{value, label, description?, icon?, tone?, avatarName?, leading?, isDestructive?}`.
 * - `pickDate({title, value, minimumDate?, maximumDate?})`: `YYYY-MM-DD`, or null.
 * - `pickTime({title, value})`: `HH:mm`, or null.
 * - `cancelDialogs()` closes all of them without an answer.
 */
export function useDialogs() {
  const { openDialog, cancelDialogs } = useContext(DialogContext);
  const patient = usePatient();
  return useMemo(() => {
    const showDialog = (type, props) => openDialog({ type, props, patient });
    return {
      confirm: async props => (await showDialog('confirm', props)) === true,
      chooseOption: props => showDialog('options', props),
      pickDate: props => showDialog('picker', { ...props, mode: 'date' }),
      pickTime: props => showDialog('picker', { ...props, mode: 'time' }),
      cancelDialogs,
    };
  }, [openDialog, cancelDialogs, patient]);
}
