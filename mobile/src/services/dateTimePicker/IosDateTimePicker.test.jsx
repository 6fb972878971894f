import { fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";
import { darkTheme } from "../../constants/theme/index.js";
import { IosDateTimePicker } from "./IosDateTimePicker.jsx";

jest.mock("@react-native-community/datetimepicker", () => "NativeDateTimePicker");

const NOW = new Date(2027, 0, 4, 12, 0);

function renderPicker(props) {
  render(
    <ThemeProvider theme={darkTheme}>
      <IosDateTimePicker mode="date" value={NOW} {...props} />
    </ThemeProvider>,
  );
  return screen.root;
}

test.each([
  ["date", "inline"],
  ["time", "spinner"],
  ["datetime", "spinner"],
])("%s mode uses the %s display", (mode, display) => {
  expect(renderPicker({ mode }).props).toMatchObject({ mode, display });
});

test("the picker takes its colors from the app's theme", () => {
  expect(renderPicker().props).toMatchObject({
    themeVariant: "dark",
    accentColor: darkTheme.colors.primary,
  });
});

test("onChange receives the date without the native event", () => {
  const onChange = jest.fn();

  fireEvent(renderPicker({ onChange }), "valueChange", { nativeEvent: {} }, NOW);

  expect(onChange.mock.calls).toEqual([[NOW]]);
});
