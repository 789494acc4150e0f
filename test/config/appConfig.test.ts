import { execFileSync } from "node:child_process";

import createConfig from "@/app.config";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "@/dev/scripts/environment";

const RELEASE_SETTINGS = {
  BUILD_PROFILE: "release",
  API_URL: "https://inspect.example.com/",
  GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
  GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
};

function introspectNativeConfiguration() {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT, ...RELEASE_SETTINGS } },
  );
  return JSON.parse(output.toString())._internal.modResults;
}

describe("the native configuration of a release", () => {
  const { ios, android } = introspectNativeConfiguration();
  const { manifest } = android.manifest;

  it("explains exactly the iOS permissions in use, each in its own sentence", () => {
    const usageDescriptions = Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription")),
    );

    expect(usageDescriptions).toEqual({
      NSCameraUsageDescription: expect.stringContaining("scan asset labels"),
      NSMicrophoneUsageDescription: expect.stringContaining("inspection videos"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("where each inspection photo"),
    });
  });

  it("asks only for the Android permissions in use", () => {
    const names = (manifest["uses-permission"] as { $: Record<string, string> }[])
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));

    expect(names.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "VIBRATE",
      // expo-image-picker needs it to open the camera on Android 9 and earlier.
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("lets iOS run the sync task in the background, and no audio or location", () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(["fetch", "processing"]);
  });

  it("keeps the database out of Android backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("enables Sign in with Apple", () => {
    expect(ios.entitlements["com.apple.developer.applesignin"]).toEqual(["Default"]);
  });

  it("claims the API host's links on iOS", () => {
    const domains = ios.entitlements["com.apple.developer.associated-domains"];

    expect(domains).toEqual(["applinks:inspect.example.com"]);
  });

  it("claims only the API host's /link/ paths on Android, so reports open in a browser", () => {
    const filters: { data?: { $: object }[] }[] =
      manifest.application[0].activity[0]["intent-filter"];

    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
      { "android:scheme": "torquemark" },
      {
        "android:scheme": "https",
        "android:host": "inspect.example.com",
        "android:pathPrefix": "/link/",
      },
    ]);
  });

  it("registers the app's and Google's URL schemes on iOS", () => {
    const urlTypes: { CFBundleURLSchemes: string[] }[] = ios.infoPlist.CFBundleURLTypes;

    expect(urlTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(["torquemark", "com.googleusercontent.apps.1-ios"]),
    );
  });
});

describe("build settings", () => {
  const setEnvironment = (changes: object) =>
    jest.replaceProperty(process, "env", { ...process.env, ...RELEASE_SETTINGS, ...changes });

  afterEach(() => jest.restoreAllMocks());

  it("embeds the API address without a trailing slash", () => {
    setEnvironment({});

    expect(createConfig().extra?.apiUrl).toBe("https://inspect.example.com");
  });

  it("names every setting that a release lacks", () => {
    setEnvironment({ API_URL: "", GOOGLE_IOS_CLIENT_ID: "" });

    expect(createConfig).toThrow("A release needs API_URL, GOOGLE_IOS_CLIENT_ID.");
  });

  it.each(["http://inspect.example.com", "inspect.example.com"])(
    "refuses the address %s",
    (url) => {
      setEnvironment({ API_URL: url });

      expect(createConfig).toThrow(`API_URL must be an https:// address, received ${url}`);
    },
  );

  it("refuses a value that is not a Google client ID", () => {
    setEnvironment({ GOOGLE_WEB_CLIENT_ID: "12345" });

    expect(createConfig).toThrow("GOOGLE_WEB_CLIENT_ID must end with");
  });
});
