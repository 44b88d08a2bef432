import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// expo-router's testing library installs this mock, which lacks APIs that the app uses.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
// The CSS tokens are compiled by Metro, so they do not exist under Jest.
jest.mock("uniwind", () => ({ useCSSVariable: (names) => names.map(() => "#000000") }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
