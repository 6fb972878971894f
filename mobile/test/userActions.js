import { fireEvent, screen } from "@testing-library/react-native";
import { runAndSettle } from "./renderApp.jsx";

// The test renderer keeps the screen under a sheet, so the last match is the one on top.
async function pressLastMatch(role, name) {
  const element = (await screen.findAllByRole(role, { name })).at(-1);
  await runAndSettle(() => fireEvent.press(element));
}

/** Presses a button or a list row. */
export const pressButton = (name) => pressLastMatch("button", name);

export const selectSegment = (name) => pressLastMatch("tab", name);

/** Selects a chip or an option row. */
export const selectOption = (name) => pressLastMatch("radio", name);

export const toggleSwitch = (name) => pressLastMatch("switch", name);

export const openTab = (name) => runAndSettle(() => fireEvent.press(screen.getByLabelText(name)));

export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export async function pickDate(rowTitle, date) {
  await pressButton(rowTitle);
  const picker = screen.getByTestId("dateTimePicker");
  await runAndSettle(() => fireEvent(picker, "change", date));
  await runAndSettle(() => fireEvent(picker, "close"));
}

export const answerDialog = (services, label) =>
  runAndSettle(() => services.dialogs.pressButton(label));
