export function createFakeHaptics() {
  const playedEffects = [];
  const createPlayer = (effect) => async () => {
    playedEffects.push(effect);
  };
  return {
    playSelection: createPlayer('selection'),
    playImpact: createPlayer('impact'),
    playSuccess: createPlayer('success'),
    playError: createPlayer('error'),
    playedEffects,
  };
}
