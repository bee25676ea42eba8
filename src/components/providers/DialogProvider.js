import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DialogContext, PatientContext } from '../../context/contexts';
import { selectPatientSyncState } from '../../store/selectors';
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
 * Shows dialogs one at a time, and resolves each after it has closed. A dialog resolves to null if
 * its `patient` leaves the phone, or on `cancelDialogs()`, which keeps only error messages.
 */
export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const controls = useMemo(
    () => ({
      openDialog(dialog) {
        Keyboard.dismiss();
        return new Promise(resolve =>
          setQueue(dialogs => [
            ...dialogs,
            { ...dialog, id: uniqueId(), resolve },
          ]),
        );
      },
      cancelDialogs: () =>
        setQueue(dialogs =>
          dialogs.map(dialog => ({
            ...dialog,
            isCancelled: dialog.type !== 'error',
          })),
        ),
    }),
    [],
  );

  const [dialog] = queue;
  const isPatientRemoved = useSelector(
    state =>
      Boolean(dialog?.patient) &&
      !selectPatientSyncState(state, dialog.patient.id),
  );
  const isCancelled = dialog?.isCancelled || isPatientRemoved;
  const finishDialog = useCallback(
    value => {
      setQueue(dialogs => dialogs.filter(({ id }) => id !== dialog.id));
      dialog.resolve(value);
    },
    [dialog],
  );
  useEffect(() => {
    if (isCancelled) {
      finishDialog(null);
    }
  }, [isCancelled, finishDialog]);

  return (
    <DialogContext value={controls}>
      <View
        aria-hidden={Boolean(dialog)}
        // Fabric would otherwise move all children when `aria-hidden` ends this view's flattening.
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {dialog && !isCancelled && (
        <PatientContext key={dialog.id} value={dialog.patient}>
          <ActiveDialog
            type={dialog.type}
            props={dialog.props}
            onFinish={finishDialog}
          />
        </PatientContext>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
