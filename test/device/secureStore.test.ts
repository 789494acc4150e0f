import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";

import { expoSecureStore } from "@/services/device/expo/secureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it("writes tokens so that background sync can read them on a locked phone", async () => {
  await expoSecureStore.setItem("tokens", "value");

  expect(setItemAsync).toHaveBeenCalledWith("tokens", "value", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("does not report a failed read as a missing item", async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error("User interaction is not allowed."));

  await expect(expoSecureStore.getItem("tokens")).rejects.toThrow("not allowed");
});
