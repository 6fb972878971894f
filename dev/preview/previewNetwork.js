import { createFakeNetwork } from "../fakes/fakeNetwork.js";

export function createPreviewNetwork() {
  const network = createFakeNetwork();
  network.setOnline(navigator.onLine);
  window.addEventListener("online", () => network.setOnline(true));
  window.addEventListener("offline", () => network.setOnline(false));
  return network;
}
