import { createFakeAppState } from "../fakes/fakeAppState.js";

export function createPreviewAppState() {
  const appState = createFakeAppState();
  document.addEventListener("visibilitychange", () => appState.setActive(!document.hidden));
  return appState;
}
