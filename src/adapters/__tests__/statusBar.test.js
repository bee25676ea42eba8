import { NativeModules, Platform, StatusBar } from 'react-native';
import { createStatusBar } from '../statusBar';

let isLightContent;

beforeEach(() => {
  isLightContent = undefined;
  if (Platform.OS === 'ios') {
    NativeModules.StatusBarStyle.setLightContent.mockImplementation(
      value => (isLightContent = value),
    );
  } else {
    jest
      .spyOn(StatusBar, 'setBarStyle')
      .mockImplementation(
        style => (isLightContent = style === 'light-content'),
      );
  }
});

test('the content is dark without a request', () => {
  createStatusBar().applyStyle();

  expect(isLightContent).toBe(false);
});

test('the content stays light while one of two requests is held', () => {
  const statusBar = createStatusBar();
  const release = statusBar.requestLightContent();
  statusBar.requestLightContent();

  release();

  expect(isLightContent).toBe(true);
});

test('the content is dark after the last release', () => {
  const release = createStatusBar().requestLightContent();

  release();

  expect(isLightContent).toBe(false);
});
