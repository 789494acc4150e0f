import * as Location from "expo-location";

import { expoLocation } from "@/services/device/expo/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const POSITION = { coords: { latitude: 48.1, longitude: 11.5 } } as Location.LocationObject;

function setPermission(status: string) {
  const response = { status, granted: status === "granted" };
  location.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPermission("granted");
});
afterEach(() => jest.useRealTimers());

it("returns the recent position", async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await expoLocation.getRecentPosition()).toEqual({ lat: 48.1, lng: 11.5 });
});

it("returns no position without the permission", async () => {
  setPermission("denied");
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await expoLocation.getCurrentPosition()).toBeNull();
});

it("returns no position when location services are off", async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await expoLocation.getCurrentPosition()).toBeNull();
});

it("gives up on a fix that never arrives", async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = expoLocation.getCurrentPosition();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await position).toBeNull();
});

it.each([
  ["undetermined", 1],
  ["denied", 0],
])("with the permission %s, prompts %i time(s)", async (status, promptCount) => {
  setPermission(status);

  await expoLocation.requestPermission();

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});
