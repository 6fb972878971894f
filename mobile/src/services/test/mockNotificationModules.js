import { jest } from "@jest/globals";

// jest-expo reports that it runs in Expo Go, where importing expo-notifications logs a warning.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

// jest-expo has no mock of Android's channel modules, which expo-notifications loads on import.
globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
