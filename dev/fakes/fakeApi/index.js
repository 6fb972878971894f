export { createFakeApi } from "./fakeClient.js";
export { createFakeServer } from "./fakeServer.js";
