import { readBuildSettings } from "./buildSettings.js";

const ENVIRONMENT = {
  HOPPERWISE_API_URL: "https://api.example.com",
  HOPPERWISE_TERMS_URL: "https://example.com/terms",
  HOPPERWISE_PRIVACY_URL: "https://example.com/privacy",
};

test("readBuildSettings returns the three addresses", () => {
  expect(readBuildSettings(ENVIRONMENT)).toEqual({
    apiUrl: "https://api.example.com",
    termsUrl: "https://example.com/terms",
    privacyUrl: "https://example.com/privacy",
  });
});

test.each(Object.keys(ENVIRONMENT))("readBuildSettings names %s when it is missing", (name) => {
  expect(() => readBuildSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each(["http://api.example.com", "api.example.com", "https://", "https://api.example.com "])(
  "readBuildSettings rejects the address %j",
  (apiUrl) => {
    expect(() => readBuildSettings({ ...ENVIRONMENT, HOPPERWISE_API_URL: apiUrl })).toThrow(
      `HOPPERWISE_API_URL must be an https:// URL, received "${apiUrl}"`,
    );
  },
);
