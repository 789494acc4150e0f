import { AppRegistry } from "react-native";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: "https://api.example.com" } },
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

describe("loading the production entry", () => {
  beforeAll(() => {
    // React Native provides this global, and its Jest preset does not.
    Object.assign(globalThis, { XMLHttpRequest: class {} });
    jest.requireActual("@/index");
  });

  it("registers the root component", () => {
    expect(AppRegistry.getAppKeys()).toContain("main");
  });

  it("defines the background task before anything renders", () => {
    expect(jest.requireMock("expo-task-manager").defineTask).toHaveBeenCalledTimes(1);
  });
});
