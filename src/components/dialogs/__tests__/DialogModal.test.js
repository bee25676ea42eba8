import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { DialogModal } from '../DialogModal';

async function renderDialog() {
  render(
    <DialogModal
      label="Question"
      isVisible
      onClose={jest.fn()}
      onHidden={jest.fn()}
    />,
  );
  await advanceTime();
}

test('a dialog presents no native modal, which UIKit could refuse', async () => {
  await renderDialog();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('the close button is the only focusable element of an empty dialog', async () => {
  await renderDialog();

  const focusableElements = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.accessible,
  );

  expect(
    focusableElements.map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Close']);
});
