/** Returns the placeholders of a line chart's spoken summary. `values` are oldest first. */
export function formatValueSummary(values, formatValue) {
  return {
    latest: formatValue(values.at(-1)),
    lowest: formatValue(Math.min(...values)),
    highest: formatValue(Math.max(...values)),
  };
}
