import Constants from "expo-constants";

import { getBuildSettings } from "@/services/device/expo/buildSettings";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

const setExtra = (extra: object) => Object.assign(Constants, { expoConfig: { extra } });

it("returns the address that the build embedded", () => {
  setExtra({ apiUrl: "https://api.example.com" });

  expect(getBuildSettings().apiUrl).toBe("https://api.example.com");
});

it("names the missing setting in a build that has no address", () => {
  setExtra({});

  expect(getBuildSettings).toThrow("API_URL was not set");
});
