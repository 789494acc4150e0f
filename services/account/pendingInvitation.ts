import type { DeviceServices } from "@/services/device/deviceServices";

// An opened invitation is kept until it is answered, so it outlasts a sign-in and a restart. The
// link still works if the secure store fails, so these functions never reject.
const SECURE_STORE_KEY = "torquemark.pendingInvitation";

export function loadPendingInvitation({ secureStore }: DeviceServices): Promise<string | null> {
  return secureStore.getItem(SECURE_STORE_KEY).catch(() => null);
}

export function savePendingInvitation(
  { secureStore }: DeviceServices,
  code: string,
): Promise<void> {
  return secureStore.setItem(SECURE_STORE_KEY, code).catch(() => undefined);
}

export function deletePendingInvitation({ secureStore }: DeviceServices): Promise<void> {
  return secureStore.deleteItem(SECURE_STORE_KEY).catch(() => undefined);
}
