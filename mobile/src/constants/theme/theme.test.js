import { MD3LightTheme } from "react-native-paper";
import { darkTheme, lightTheme, TONES } from "./index.js";

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ["onSurface", "onSurfaceVariant", "primary", "warning", "error"];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, "background"],
    [token, "surface"],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ["onSurface", background],
  ]),
  ["onSurface", "selectedSurface"],
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_name, { colors }) => {
  test("every text color has a contrast of 4.5 on its backgrounds", () => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  test("every Paper color role is defined", () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });
});
