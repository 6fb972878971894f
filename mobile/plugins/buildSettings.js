function readHttpsUrl(environment, name) {
  const value = environment[name] ?? "";
  if (!/^https:\/\/\S+$/.test(value) || !URL.canParse(value)) {
    throw new Error(
      `${name} must be an https:// URL, received "${value}". See mobile/.env.example.`,
    );
  }
  return value;
}

/** Returns the addresses that are built into the app, or throws for the first invalid one. */
export function readBuildSettings(environment) {
  return {
    apiUrl: readHttpsUrl(environment, "HOPPERWISE_API_URL"),
    termsUrl: readHttpsUrl(environment, "HOPPERWISE_TERMS_URL"),
    privacyUrl: readHttpsUrl(environment, "HOPPERWISE_PRIVACY_URL"),
  };
}
