import Share from 'react-native-share';
import { createShareSheet } from '../shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/reactNativeFsMock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  path: '/app/cache/Zoë summary.pdf',
  mimeType: 'application/pdf',
  title: 'Summary',
};

test('shareFile passes a percent-encoded file URI and its type', async () => {
  await createShareSheet().shareFile(FILE);
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///app/cache/Zo%C3%AB%20summary.pdf',
      type: 'application/pdf',
    }),
  );
});

test('dismissing the sheet resolves', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true };
  });
  await expect(createShareSheet().shareFile(FILE)).resolves.toBeUndefined();
});
