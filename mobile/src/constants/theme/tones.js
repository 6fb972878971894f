/** Foreground and background palette tokens for tinted elements. */
export const TONES = {
  primary: { foreground: "primary", background: "primaryContainer" },
  fuel: { foreground: "onFuelContainer", background: "fuelContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  error: { foreground: "error", background: "errorContainer" },
  neutral: { foreground: "onSurfaceVariant", background: "surfaceVariant" },
};
