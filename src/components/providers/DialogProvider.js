import uniqueId from 'lodash/uniqueId';
import { useCallback, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { DialogContext } from '../../context/contexts';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { DialogModal } from '../dialogs/DialogModal';
import { ErrorDialog } from '../dialogs/ErrorDialog';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { PickerDialog, SystemPickerDialog } from '../dialogs/PickerDialog';

const DIALOG_COMPONENTS = {
  confirm: ConfirmDialog,
  error: ErrorDialog,
  options: OptionsDialog,
  picker: PickerDialog,
};

function ActiveDialog({ type, props, onFinish }) {
  const [answer, setAnswer] = useState(null);
  const recordAnswer = useCallback(
    value => setAnswer(current => current ?? { value }),
    [],
  );
  const dismissDialog = useCallback(() => recordAnswer(null), [recordAnswer]);

  if (type === 'picker' && Platform.OS === 'android') {
    return <SystemPickerDialog {...props} onAnswer={onFinish} />;
  }
  const Dialog = DIALOG_COMPONENTS[type];
  return (
    <DialogModal
      label={props.title ?? props.message}
      isVisible={answer === null}
      onClose={dismissDialog}
      onHidden={() => onFinish(answer.value)}
    >
      <Dialog {...props} onAnswer={recordAnswer} />
    </DialogModal>
  );
}

/**
 * Shows dialogs one at a time, and resolves each only after it has closed: iOS cannot present a
 * second modal, or the camera, while one is on screen.
 */
export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const openDialog = useCallback(dialog => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const entry = { ...dialog, id: uniqueId(), resolve };
      setQueue(entries => [...entries, entry]);
    });
  }, []);

  const [activeEntry] = queue;
  function finishDialog(value) {
    setQueue(entries => entries.filter(entry => entry !== activeEntry));
    activeEntry.resolve(value);
  }

  return (
    <DialogContext value={openDialog}>
      {children}
      {activeEntry && (
        <ActiveDialog
          key={activeEntry.id}
          type={activeEntry.type}
          props={activeEntry.props}
          onFinish={finishDialog}
        />
      )}
    </DialogContext>
  );
}
