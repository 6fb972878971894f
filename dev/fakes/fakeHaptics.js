export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playSelection() {
      playedEffects.push("selection");
    },
    playSuccess() {
      playedEffects.push("success");
    },

    playedEffects,
  };
}
