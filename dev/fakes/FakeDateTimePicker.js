import { createElement } from "react";

/**
 * Renders a host element that carries the picker's props. A test reads them, and drives it with
 * `fireEvent(screen.getByTestId("dateTimePicker"), "change", date)` or the "close" event.
 */
export function FakeDateTimePicker(props) {
  return createElement("DateTimePicker", { testID: "dateTimePicker", ...props });
}
