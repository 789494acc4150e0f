import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import { LIMITS } from "@/domain/limits";

import type { Camera, Capture, PermissionState } from "../camera";

const VIDEO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["videos"],
  videoMaxDuration: LIMITS.videoDurationMs / 1000,
  // iOS only. The default records at full resolution, which is slow to upload from the field.
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.IFrame960x540,
};

/** The image processor re-encodes the photo, so the picker is asked not to compress it. */
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function toPermissionState(response: ImagePicker.PermissionResponse): PermissionState {
  if (response.granted) return "granted";
  if (!response.canAskAgain) return "blocked";
  return response.status === "undetermined" ? "undetermined" : "denied";
}

function toCapture(result: ImagePicker.ImagePickerResult): Capture | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  if (asset.type !== "video") {
    return { mediaType: "photo", uri: asset.uri, width: asset.width, height: asset.height };
  }
  return {
    mediaType: "video",
    uri: asset.uri,
    contentType: /\.mov$/i.test(asset.uri) ? "video/quicktime" : "video/mp4",
    durationMs: asset.duration ? Math.round(asset.duration) : null,
  };
}

export const expoCamera: Camera = {
  getPermission: async () => toPermissionState(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await ImagePicker.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async capture(mediaType) {
    const options = mediaType === "video" ? VIDEO_OPTIONS : PHOTO_OPTIONS;
    return toCapture(await ImagePicker.launchCameraAsync(options));
  },

  async takePendingCapture() {
    const result = await ImagePicker.getPendingResultAsync();
    // An error result has no file to recover.
    return result && "assets" in result ? toCapture(result) : null;
  },
};
