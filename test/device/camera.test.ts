import * as ImagePicker from "expo-image-picker";

import { expoCamera } from "@/services/device/expo/camera";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

const buildResult = (asset: Partial<ImagePicker.ImagePickerAsset>) => ({
  canceled: false as const,
  assets: [{ uri: "file:///cache/a.jpg", width: 4032, height: 3024, ...asset }],
});

it.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("reports status %s with canAskAgain %s as %s", async (status, canAskAgain, expected) => {
  const response = { status, canAskAgain, granted: status === "granted", expires: "never" };
  picker.getCameraPermissionsAsync.mockResolvedValue(response as ImagePicker.PermissionResponse);

  expect(await expoCamera.getPermission()).toBe(expected);
});

it("returns null when the user cancels", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoCamera.capture("photo")).toBeNull();
});

it("asks the camera app to stop a video at 60 seconds", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await expoCamera.capture("video");

  expect(picker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ["videos"], videoMaxDuration: 60 }),
  );
});

it.each([
  ["file:///cache/a.MOV", "video/quicktime"],
  ["file:///cache/a.mp4", "video/mp4"],
])("labels the video %s as %s", async (uri, contentType) => {
  picker.launchCameraAsync.mockResolvedValue(buildResult({ type: "video", uri }));

  expect(await expoCamera.capture("video")).toMatchObject({ contentType });
});

it.each([
  [75_000.4, 75_000],
  [0, null],
  [null, null],
])("reports the duration %s as %s ms", async (duration, durationMs) => {
  picker.launchCameraAsync.mockResolvedValue(buildResult({ type: "video", duration }));

  expect(await expoCamera.capture("video")).toMatchObject({ durationMs });
});

it("recovers the photo taken while Android had destroyed the app", async () => {
  picker.getPendingResultAsync.mockResolvedValue(buildResult({ type: "image" }));

  expect(await expoCamera.takePendingCapture()).toMatchObject({ mediaType: "photo", width: 4032 });
});

it("recovers nothing from a pending error", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: "E_FAILED", message: "No file" });

  expect(await expoCamera.takePendingCapture()).toBeNull();
});
