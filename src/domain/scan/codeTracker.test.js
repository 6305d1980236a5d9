import { createCodeTracker } from './codeTracker';

test('a code that was never seen is not in view', () => {
  expect(createCodeTracker().isInView('A', 0)).toBe(false);
});

test.each([
  [1_999, true],
  [2_000, false],
])('%i ms after its last sighting, a code being in view is %s', (now, expected) => {
  const tracker = createCodeTracker();
  tracker.markSeen('A', 0);

  expect(tracker.isInView('A', now)).toBe(expected);
});

test('two codes can be in view together', () => {
  const tracker = createCodeTracker();
  tracker.markSeen('A', 0);
  tracker.markSeen('B', 100);

  expect(tracker.isInView('A', 200)).toBe(true);
});
