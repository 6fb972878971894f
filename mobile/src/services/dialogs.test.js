import { Alert } from "react-native";
import { dialogs } from "./dialogs.js";

const showAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

function showDeleteDialog() {
  const result = dialogs.showDialog({
    title: "Delete this refill?",
    buttons: [
      { label: "Delete", value: "delete", style: "destructive" },
      { label: "Cancel", value: "cancel", style: "cancel" },
    ],
  });
  const [, , buttons, options] = showAlert.mock.lastCall;
  return { result, buttons, options };
}

test("showDialog puts the action last, where Android draws its positive button", () => {
  expect(showDeleteDialog().buttons.map(({ text }) => text)).toEqual(["Cancel", "Delete"]);
});

test("showDialog resolves to the pressed button's value", async () => {
  const { result, buttons } = showDeleteDialog();

  buttons.find(({ text }) => text === "Delete").onPress();

  expect(await result).toBe("delete");
});

test("showDialog resolves to null when the dialog is dismissed", async () => {
  const { result, options } = showDeleteDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
