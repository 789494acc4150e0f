import { Platform } from "react-native";

import { expoFileTransfer } from "@/services/device/expo/fileTransfer";
import {
  File,
  files,
  nativeUpload,
  resetFileSystem,
  UploadType,
} from "@/test/support/nativeModules/expoFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/nativeModules/expoFileSystem"),
);

const REQUEST = { url: "https://api.example.com/media", headers: { Authorization: "Bearer a" } };
const UPLOAD = { ...REQUEST, uri: "file:///documents/photo.jpg", contentType: "image/jpeg" };

beforeEach(() => {
  resetFileSystem();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe("upload", () => {
  it("sends the file as the multipart field named file", async () => {
    nativeUpload.mockResolvedValue({ status: 200, body: "{}", headers: {} });

    await expoFileTransfer.upload(UPLOAD);

    expect(nativeUpload.mock.calls[0][1]).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: "image/jpeg",
      headers: REQUEST.headers,
    });
  });

  it("resolves with the status of a refusal", async () => {
    nativeUpload.mockResolvedValue({ status: 413, body: "too large", headers: {} });

    expect(await expoFileTransfer.upload(UPLOAD)).toEqual({ status: 413, body: "too large" });
  });

  it("cancels the native task after a minute without progress", async () => {
    nativeUpload.mockReturnValue(new Promise(() => {}));
    const outcome = expoFileTransfer.upload(UPLOAD).catch((error) => error.message);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toMatch("no progress");
    expect(nativeUpload.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it("lets a slow upload run for as long as it makes progress", async () => {
    nativeUpload.mockImplementation(async (_url, { onProgress }) => {
      for (let bytesSent = 1; bytesSent <= 20; bytesSent += 1) {
        await new Promise((resolve) => setTimeout(resolve, 45_000));
        onProgress({ bytesSent, totalBytes: 20 });
      }
      return { status: 200, body: "{}", headers: {} };
    });
    const upload = expoFileTransfer.upload(UPLOAD);

    await jest.advanceTimersByTimeAsync(20 * 45_000);

    expect((await upload).status).toBe(200);
  });
});

describe("download", () => {
  it("returns the temporary file", async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => files.set(file.uri, "pixels"));

    const { uri } = await expoFileTransfer.download(REQUEST);

    expect([...files]).toEqual([[uri, "pixels"]]);
  });

  it("reads the status of a refusal out of the native error", async () => {
    const reason = Platform.OS === "ios" ? "response has status 401" : "response has status: 401";
    File.downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

    expect(await expoFileTransfer.download(REQUEST)).toEqual({ status: 401, uri: null });
  });

  it("deletes the partial file when the connection drops", async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => {
      files.set(file.uri, "pix");
      throw new Error("Connection reset");
    });

    await expect(expoFileTransfer.download(REQUEST)).rejects.toThrow("Connection reset");

    expect(files.size).toBe(0);
  });
});
