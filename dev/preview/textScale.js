const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/** Returns the `allowFontScaling` and `maxFontSizeMultiplier` limit that a phone would apply. */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  const props = element[fiberKey]?.return?.return?.memoizedProps ?? {};
  const textProps = { ...props, ...element[fiberKey]?.return?.memoizedProps };
  return textProps.allowFontScaling === false
    ? 1
    : (textProps.maxFontSizeMultiplier ?? Infinity);
}

/**
 * Simulates the phone's text size setting, which react-native-web lacks, and returns
 * `setTextScale(scale)`.
 */
export function simulateTextScale() {
  let textScale = 1;

  function applyTextScale() {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      element.style.zoom = Math.min(textScale, getMaximumScale(element));
    }
  }

  const observer = new MutationObserver(applyTextScale);
  return function setTextScale(scale) {
    textScale = scale;
    applyTextScale();
    observer.disconnect();
    if (scale !== 1) {
      observer.observe(document.body, { childList: true, subtree: true });
    }
  };
}
