import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Phone } from "../phone";

import { fillField, openTab, pressButton, WAIT_OPTIONS } from "./controls";

export const scanScreen = {
  open: () => pressButton("Scan"),

  /** Also works for the scanner in a sheet. */
  async scanCode(phone: Phone, code: string) {
    await screen.findByTestId("code-scanner", {}, WAIT_OPTIONS);
    await act(async () => phone.device.codeScanner.scan(code));
  },

  async findSerial(serial: string) {
    await fillField("Serial number", serial);
    await pressButton("Find asset");
  },
};

export const assetsScreen = {
  open: () => openTab("Assets"),

  search: (text: string) => fillField("Search serial, model or location", text),

  async openFirstAsset() {
    await assetsScreen.open();
    const [card] = await screen.findAllByTestId("asset-card", {}, WAIT_OPTIONS);
    await act(async () => fireEvent.press(card!));
  },
};

export const assetFormScreen = {
  async openNew() {
    await assetsScreen.open();
    await pressButton("New asset");
  },

  async fillRequiredFields(serial: string) {
    await fillField("Brand", "Halden");
    await fillField("Model", "M4 pump motor");
    await fillField("Serial", serial);
  },

  save: () => pressButton("Save asset"),
};

export const assetImportScreen = {
  async open() {
    await assetsScreen.open();
    await pressButton("Import assets");
  },

  async chooseFile(phone: Phone, content: string | Uint8Array = "brand,model,serial") {
    phone.device.documentPicker.queueDocument("assets.csv", content);
    await pressButton("Choose file");
  },
};
