import { getDocumentAsync } from "expo-document-picker";

import { expoDocumentPicker } from "@/services/device/expo/documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickSpreadsheet()).toBeNull();
});

it("accepts a file whose provider reports no type and no size", async () => {
  const asset = { uri: "file:///cache/a.csv", name: "assets.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoDocumentPicker.pickSpreadsheet()).toEqual({
    uri: "file:///cache/a.csv",
    fileName: "assets.csv",
    contentType: "application/octet-stream",
    byteSize: null,
  });
});
