import "./test/mockNotificationModules.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { createNativeServices } from "./createNativeServices.js";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));

const { fakeServer, ...fakeServices } = createFakeServices();
const nativeServices = createNativeServices({
  apiUrl: "https://api.example.com",
  appInfo: fakeServices.appInfo,
  billing: fakeServices.billing,
});

test("createNativeServices returns the same services as createFakeServices", () => {
  expect(Object.keys(nativeServices).sort()).toEqual(Object.keys(fakeServices).sort());
});

test.each(Object.keys(nativeServices))("the fake %s has every method of the native one", (name) => {
  expect(Object.keys(fakeServices[name])).toEqual(
    expect.arrayContaining(Object.keys(nativeServices[name])),
  );
});
