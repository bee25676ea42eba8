import { NativeModules, Platform, StatusBar } from 'react-native';

function setLightContent(isLightContent) {
  if (Platform.OS === 'ios') {
    // iOS 27 ignores React Native's StatusBar; see ios/Goldcrest/RootViewController.swift.
    NativeModules.StatusBarStyle.setLightContent(isLightContent);
  } else {
    StatusBar.setBarStyle(isLightContent ? 'light-content' : 'dark-content');
  }
}

/** The status bar's content is light while a request is held, and dark otherwise. */
export function createStatusBar() {
  let requestCount = 0;
  function changeRequestCount(difference) {
    requestCount += difference;
    setLightContent(requestCount > 0);
  }

  return {
    /** Returns a function that releases the request. */
    requestLightContent() {
      changeRequestCount(1);
      return () => changeRequestCount(-1);
    },
    /** Applies the present style to a new window. */
    applyStyle: () => setLightContent(requestCount > 0),
  };
}
