export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 10, control: 14, card: 18, sheet: 26, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Height of the tab bar above the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 58;

export const typography = {
  figure: { fontSize: 52, lineHeight: 58, fontWeight: "700", letterSpacing: -1.5 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.5 },
  statistic: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: "600", letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: "600" },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: "500" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  segment: { fontSize: 14, lineHeight: 18, fontWeight: "600", letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  small: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
};
