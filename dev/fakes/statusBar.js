/** Neither the preview nor a test has a status bar. */
export function createFakeStatusBar() {
  return { requestLightContent: () => () => {}, applyStyle() {} };
}
