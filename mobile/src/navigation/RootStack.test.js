import { buildDataset, buildReading } from "@hopperwise/core/test/builders.js";
import { screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import { renderApp } from "../../test/renderApp.jsx";
import { pressButton } from "../../test/userActions.js";

test("the back swipe of a screen with a chart starts only at the edge", async () => {
  await renderApp({ dataset: buildDataset([buildReading(0, 60)]) });
  await pressButton("Season outlook");

  const outlookScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(outlookScreen.props.fullScreenSwipeEnabled).toBe(false);
});
