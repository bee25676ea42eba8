import { render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import LibraryModal from 'react-native-modal';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { DialogModal } from '../DialogModal';

async function renderDialog(onHidden) {
  render(
    <DialogModal
      label="Question"
      isVisible
      onClose={jest.fn()}
      onHidden={onHidden}
    />,
  );
  await advanceTime();
}

test('onHidden waits for the native dismissal on iOS only', async () => {
  const onHidden = jest.fn();
  await renderDialog(onHidden);

  screen.UNSAFE_getByType(LibraryModal).instance.props.onModalHide();
  expect(onHidden).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  screen.UNSAFE_getByType(Modal).props.onDismiss?.();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('the close button is the only focusable element of an empty dialog', async () => {
  await renderDialog(jest.fn());

  const focusableElements = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.accessible,
  );

  expect(
    focusableElements.map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Close']);
});
