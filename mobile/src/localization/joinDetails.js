/** Joins the non-empty `details` into one caption line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}
