import { createFakeAppearance } from "../fakes/fakeAppearance.js";

const PHONE_WIDTH_STYLE = { maxWidth: "440px", margin: "0 auto", overflow: "hidden" };

/** Keeps the app at a phone's width, on a page of the app's background colour. */
export function createPreviewAppearance() {
  const appearance = createFakeAppearance();
  Object.assign(document.getElementById("root").style, PHONE_WIDTH_STYLE);
  appearance.subscribe(() => {
    document.body.style.backgroundColor = appearance.getBackgroundColor();
  });
  return appearance;
}
