import { listRecords } from "@hopperwise/core";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { applyScenario } from "@hopperwise/dev/scenarios/index.js";
import { act, render } from "@testing-library/react-native";
import { App } from "../src/App.jsx";
import { createRecordStore } from "../src/storage/recordStore.js";

/** Runs `action`, then the writes, renders and timers that follow it within `durationMs`. */
export async function runAndSettle(action, durationMs = 50) {
  await act(async () => {
    action?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the app on a fake device that holds `dataset` or the named `scenario`, and returns
 * `{ services, unmount }`. To restart the app, unmount it and pass the same `services` again.
 */
export async function renderApp({ dataset, scenario, services = createFakeServices() } = {}) {
  if (dataset) await createRecordStore(services).getState().replaceRecords(listRecords(dataset));
  if (scenario) await applyScenario(scenario, services);

  // A copy of `services` gets a new runtime, as a new process would.
  const { unmount } = render(<App services={{ ...services }} />);
  await runAndSettle();
  return { services, unmount };
}

/** Reads the device's storage as a new process would. */
export async function readStoredDataset(services) {
  const recordStore = createRecordStore(services);
  await recordStore.getState().load();
  return recordStore.getState().dataset;
}
