import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NOW = new Date(2027, 0, 4, 12, 0);
const YESTERDAY = new Date(2027, 0, 3, 12, 0);
const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

function renderPicker(overrides) {
  const props = {
    mode: "datetime",
    value: NOW,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return openDialog.mock.lastCall[0];
}

function confirmDialog(date) {
  return act(async () => getDialogOptions().onValueChange({}, date));
}

beforeEach(() => jest.clearAllMocks());

test("the date dialog receives the limits", () => {
  renderPicker({ mode: "date", minimumDate: YESTERDAY, maximumDate: NOW });

  expect(getDialogOptions()).toMatchObject({
    mode: "date",
    value: NOW,
    minimumDate: YESTERDAY,
    maximumDate: NOW,
  });
});

test("datetime mode opens the time dialog on the chosen date", async () => {
  renderPicker({ is24Hour: true });

  await confirmDialog(YESTERDAY);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: "date" }],
    [{ mode: "time", value: YESTERDAY, is24Hour: true }],
  ]);
});

test("datetime mode calls onChange once, after both dialogs", async () => {
  const expectedDate = new Date(2027, 0, 3, 18, 30);
  const { onChange } = renderPicker();

  await confirmDialog(YESTERDAY);
  await confirmDialog(expectedDate);

  expect(onChange.mock.calls).toEqual([[expectedDate]]);
});

test("a time after maximumDate is clamped", async () => {
  const { onChange } = renderPicker({ maximumDate: NOW });

  await confirmDialog(NOW);
  await confirmDialog(new Date(2027, 0, 4, 18, 30));

  expect(onChange).toHaveBeenCalledWith(NOW);
});

test("dismissing the time dialog discards the chosen date", async () => {
  const { onChange } = renderPicker();

  await confirmDialog(YESTERDAY);
  await act(async () => getDialogOptions().onDismiss());

  expect(onChange).not.toHaveBeenCalled();
});

test.each(["onValueChange", "onDismiss", "onError"])(
  "onClose follows the dialog's %s",
  async (callbackName) => {
    const { onClose } = renderPicker({ mode: "date" });

    await act(async () => getDialogOptions()[callbackName]({}, NOW));

    expect(onClose).toHaveBeenCalledTimes(1);
  },
);

test("a render with new props does not reopen the dialog", () => {
  const props = renderPicker();

  screen.rerender(<AndroidDateTimePicker {...props} value={YESTERDAY} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("unmounting dismisses the open dialog", () => {
  renderPicker({ mode: "time" });

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith("time");
});
