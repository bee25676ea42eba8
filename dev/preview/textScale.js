import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/**
 * Returns the limit that a phone would apply. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the components that rendered `element`.
 */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey].return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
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

  // Registered before the app's listeners, which then read the changed `fontScale`.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = textScale;
  });

  const observer = new MutationObserver(applyTextScale);
  return function setTextScale(scale) {
    textScale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
    applyTextScale();
    observer.disconnect();
    if (scale !== 1) {
      observer.observe(document.body, { childList: true, subtree: true });
    }
  };
}
