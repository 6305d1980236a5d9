const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** In capture order. The last is the one that flows navigate in. */
export const DISPLAYS = {
  '390-dark': { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  '320-dark': { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  '320-light': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  '390-large-text': { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  '390-light': { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
};

/** Milliseconds without a DOM change. */
const IDLE_DURATION = 150;
/** Milliseconds. A screen that never stops changing is captured after this. */
const IDLE_TIMEOUT = 3_000;

// An override lasts as long as the session that set it.
const devToolsSessions = new WeakMap();

/** Switches the open app to one of DISPLAYS, and waits until it is drawn. */
export async function setDisplay(page, { viewport, insets, colorScheme, fontScale }) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await page.setViewportSize(viewport);
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
  await page.evaluate(waitUntilIdle, { duration: IDLE_DURATION, timeout: IDLE_TIMEOUT });
}

/** Runs in the browser. */
async function waitUntilIdle({ duration, timeout }) {
  const deadline = performance.now() + timeout;
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { childList: true, attributes: true, subtree: true });
  while (hasChanged && performance.now() < deadline) {
    hasChanged = false;
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), duration));
    hasChanged ||= document
      .getAnimations()
      .some(({ effect }) => effect.getComputedTiming().iterations === 1);
  }
  observer.disconnect();
}
