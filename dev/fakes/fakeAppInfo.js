export const fakeAppInfo = {
  version: "1.0.0",
  termsUrl: "https://example.com/terms",
  privacyUrl: "https://example.com/privacy",
};
