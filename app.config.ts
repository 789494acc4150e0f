import type { ExpoConfig } from "expo/config";

const CAMERA_USAGE =
  "Torquemark uses the camera to photograph and film inspection points, and to scan asset labels.";
const MICROPHONE_USAGE =
  "Torquemark records sound with inspection videos, so that a noisy bearing or fan can be heard.";
const LOCATION_USAGE =
  "Torquemark notes where each inspection photo and video was taken, and prints it in the report.";

const RELEASE_SETTING_NAMES = ["API_URL", "GOOGLE_WEB_CLIENT_ID", "GOOGLE_IOS_CLIENT_ID"];
const GOOGLE_CLIENT_ID_SUFFIX = ".apps.googleusercontent.com";
const LINK_PATH_PREFIX = "/link/";

/** Expo's template and react-native-blob-util ask for these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  // The system camera app records the sound, under its own permission.
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

function assertReleaseSettings(): void {
  const missingNames = RELEASE_SETTING_NAMES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release needs ${missingNames.join(", ")}. See docs/releasing.md.`);
  }
}

function parseApiUrl(value: string | undefined): URL | undefined {
  if (!value) return undefined;
  if (!URL.canParse(value) || new URL(value).protocol !== "https:") {
    throw new Error(`API_URL must be an https:// address, received ${value}`);
  }
  return new URL(value);
}

function readGoogleClientId(name: string): string | undefined {
  const value = process.env[name] || undefined;
  if (value && !value.endsWith(GOOGLE_CLIENT_ID_SUFFIX)) {
    throw new Error(`${name} must end with ${GOOGLE_CLIENT_ID_SUFFIX}, received ${value}`);
  }
  return value;
}

function getPlugins(googleIosClientId: string | undefined): ExpoConfig["plugins"] {
  const capturePermissions = {
    cameraPermission: CAMERA_USAGE,
    microphonePermission: MICROPHONE_USAGE,
  };
  const plugins: ExpoConfig["plugins"] = [
    "expo-apple-authentication",
    "expo-background-task",
    ["expo-camera", capturePermissions],
    ["expo-image-picker", { ...capturePermissions, photosPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#f2f2f7",
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0a1228" },
      },
    ],
  ];
  if (googleIosClientId) {
    const iosUrlScheme = googleIosClientId.split(".").reverse().join(".");
    plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);
  }
  return plugins;
}

export default function createConfig(): ExpoConfig {
  if (process.env.BUILD_PROFILE === "release") assertReleaseSettings();
  const apiUrl = parseApiUrl(process.env.API_URL);
  const googleWebClientId = readGoogleClientId("GOOGLE_WEB_CLIENT_ID");
  const googleIosClientId = readGoogleClientId("GOOGLE_IOS_CLIENT_ID");
  const applicationId = process.env.APPLICATION_ID || "com.torquemark.app";

  return {
    name: "Torquemark",
    slug: "torquemark",
    version: "1.0.0",
    scheme: "torquemark",
    platforms: ["ios", "android"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      usesAppleSignIn: true,
      associatedDomains: apiUrl && [`applinks:${apiUrl.hostname}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      // A restored database would replay an old queue, and customer data stays off Google Drive.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: "#ffffff",
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: apiUrl && [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: apiUrl.hostname, pathPrefix: LINK_PATH_PREFIX }],
        },
      ],
    },
    plugins: getPlugins(googleIosClientId),
    extra: { apiUrl: apiUrl?.href.replace(/\/$/, ""), googleWebClientId, googleIosClientId },
  };
}
