// react-native-web has no system font size: it reports a fontScale of 1 and drops the
// allowFontScaling and maxFontSizeMultiplier props. This module applies all three as iOS does.
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir=auto], [dir=auto] span, input, textarea)';
const SCALED_ATTRIBUTE = 'data-font-scaled';

let fontScale = 1;
const observer = new MutationObserver(scaleTexts);

// Registered before any component's listener, which therefore reads the changed value.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** `nextFontScale` is the phone's text size setting: 1 is the default, and 2 is 200%. */
export function setFontScale(nextFontScale) {
  fontScale = nextFontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
  scaleTexts();
  observer.disconnect();
  if (fontScale !== 1) observer.observe(document.body, { childList: true, subtree: true });
}

function scaleTexts() {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;

  // Every size is read before any is written, because nested text inherits its size.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getElementScale(element);
    const multiplyLength = (length) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    return { element, fontSize: multiplyLength(fontSize), lineHeight: multiplyLength(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** The scaling props never reach the DOM, so they are read from the element's React fiber. */
function getElementScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}
