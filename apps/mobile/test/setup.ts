import "react-native-gesture-handler/jestSetup";

// Hermes lacks these, so code that leans on them must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Array.prototype.toSorted;
delete Object.groupBy;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  };
  return {
    getItemAsync: async (key) => secrets.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void secrets.set(checked(key), value),
    deleteItemAsync: async (key) => void secrets.delete(checked(key)),
  };
});
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("../src/features/documents/generated/viewer.html", () => 1, { virtual: true });
