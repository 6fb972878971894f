import { buildDataset, buildReading } from "@hopperwise/core/test/builders.js";
import { fireEvent, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, ScrollView, View } from "react-native";
import { renderApp, runAndSettle } from "../../../test/renderApp.jsx";
import { pressButton } from "../../../test/userActions.js";
import { useBottomInset } from "../../hooks/useBottomInset.js";

const KEYBOARD_HEIGHT = 300;

const emitKeyboardEvent = (name) =>
  runAndSettle(() =>
    DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }),
  );

const fireInputEvent = (label, eventName) =>
  runAndSettle(() => fireEvent(screen.getByLabelText(label), eventName));

async function openSheet(buttonName, settings) {
  await renderApp({ dataset: buildDataset([buildReading(0, 60)], settings) });
  await pressButton(buttonName);
}

/** Lays out the sheet's viewport from y = 100 to 400, with every field from y = 500 to 560. */
async function shrinkViewport() {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: (callback) => callback(0, 100, 390, 300),
  });
  View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 500, 390, 60));
  await runAndSettle(() => fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), "layout"));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await emitKeyboardEvent("keyboardDidHide");
});

describe("a focused field", () => {
  test("scrolls into view when the keyboard shrinks the sheet", async () => {
    await openSheet("Log delivery");
    await fireInputEvent("Note (optional)", "focus");
    await shrinkViewport();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 160 });
  });

  test("stops scrolling into view after blur", async () => {
    await openSheet("Log delivery");
    await fireInputEvent("Note (optional)", "focus");
    await fireInputEvent("Note (optional)", "blur");
    await shrinkViewport();

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test("disables selectTextOnFocus, which Android applies again on layout", async () => {
    await openSheet("Refill hopper");
    expect(screen.getByLabelText("Amount")).toHaveProp("selectTextOnFocus", true);

    await fireInputEvent("Amount", "focus");
    expect(screen.getByLabelText("Amount")).toHaveProp("selectTextOnFocus", false);
  });

  test("loses the keyboard when a second sheet opens above it", async () => {
    await openSheet("Refill hopper", { startingInventoryKg: 10 });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await pressButton("Log delivery");

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe("useBottomInset on a screen that mounts with the keyboard open", () => {
  test("returns the keyboard's height", async () => {
    await emitKeyboardEvent("keyboardDidShow");

    expect(renderHook(useBottomInset).result.current).toBe(KEYBOARD_HEIGHT);
  });

  test.each(["keyboardDidShow", "keyboardDidHide"])(
    "omits that height after %s",
    async (eventName) => {
      await emitKeyboardEvent("keyboardDidShow");
      const { result } = renderHook(useBottomInset);
      await emitKeyboardEvent(eventName);

      expect(result.current).toBe(0);
    },
  );
});
