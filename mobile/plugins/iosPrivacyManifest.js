// The backend stores these for a user who signs in. Solo use collects nothing.
const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "OtherUserContent",
  "PurchaseHistory",
  "UserID",
];

// The union of the libraries' PrivacyInfo.xcprivacy files, which Apple does not reliably read
// from static libraries.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

export const IOS_PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
