import { configure } from "@testing-library/react-native";
import { ActionSheetIOS } from "react-native";

configure({ asyncUtilTimeout: 3000 });

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-text-extractor", () => ({ isSupported: true, extractTextFromImage: jest.fn(async () => []) }));
jest.mock("expo-font", () => ({
    ...jest.requireActual("expo-font"),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock("expo-localization", () => ({
    ...jest.requireActual("expo-localization"),
    getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
}));

// jest-expo's mock of the native module lacks the function behind performAndroidHapticsAsync.
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => undefined),
    performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

// The real module cannot be imported under the Android preset, which lacks one of its native modules.
jest.mock("expo-notifications", () => ({
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: "daily" },
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(),
}));

// FlashList draws nothing until it has measured itself. Its own jestSetup.js also mocks an export that 2.0 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// gluestack reads React Native's deprecated SafeAreaView when it loads. The app never renders it.
const printWarning = console.warn;
console.warn = (...args) => String(args[0]).startsWith("SafeAreaView has been deprecated") || printWarning(...args);

beforeEach(() => {
    jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions").mockReset().mockImplementation(jest.fn());
});
