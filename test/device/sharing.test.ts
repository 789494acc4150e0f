import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";

import { expoSharing } from "@/services/device/expo/sharing";
import { files, resetFileSystem } from "@/test/support/nativeModules/expoFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/nativeModules/expoFileSystem"),
);
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-blob-util", () => ({
  __esModule: true,
  default: { ios: { presentPreview: jest.fn() } },
}));

const REPORT = { uri: "file:///documents/ab12.pdf", fileName: "Report-1042.pdf" };
const COPY_URI = "file:///cache/shared/Report-1042.pdf";

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  files.set(REPORT.uri, "%PDF");
});

it("sends a link as the message, because Android ignores the url field", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await expoSharing.shareMessage("https://example.com/r/token");

  expect(share).toHaveBeenCalledWith({ message: "https://example.com/r/token" });
});

it("shares a copy under the readable name and keeps the stored report", async () => {
  await expoSharing.sharePdf(REPORT);

  expect(shareAsync).toHaveBeenCalledWith(
    COPY_URI,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
  expect([...files.keys()]).toEqual([REPORT.uri, COPY_URI]);
});

it("shares the same report twice", async () => {
  await expoSharing.sharePdf(REPORT);

  await expoSharing.sharePdf(REPORT);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it("keeps path separators in a name from leaving the directory", async () => {
  await expoSharing.sharePdf({ ...REPORT, fileName: "../A/B #1.pdf" });

  expect(files.has("file:///cache/shared/..-A-B -1.pdf")).toBe(true);
});

if (Platform.OS === "ios") {
  it("opens a PDF in the system preview", async () => {
    await expoSharing.openPdf(REPORT);

    expect(ReactNativeBlobUtil.ios.presentPreview).toHaveBeenCalledWith(
      "/cache/shared/Report-1042.pdf",
    );
  });
} else {
  it("grants a viewer app access to the PDF's content URI", async () => {
    await expoSharing.openPdf(REPORT);

    expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
      data: "content://provider/cache/shared/Report-1042.pdf",
      type: "application/pdf",
      flags: 1,
    });
  });

  it("offers the share sheet when no viewer is installed", async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error("No Activity found"));

    await expoSharing.openPdf(REPORT);

    expect(shareAsync).toHaveBeenCalledWith(COPY_URI, expect.anything());
  });
}
