import type { SecureStore } from "@/services/device/secureStore";

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

export class FakeSecureStore {
  readonly items = new Map<string, string>();
  /** While true every call throws, as on an iPhone that has not been unlocked since it started. */
  isLocked = false;

  private assertAccessible(key: string) {
    if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received ${key}`);
    if (this.isLocked) throw new Error("User interaction is not allowed.");
  }

  readonly service: SecureStore = {
    getItem: async (key) => {
      this.assertAccessible(key);
      return this.items.get(key) ?? null;
    },
    setItem: async (key, value) => {
      this.assertAccessible(key);
      const byteSize = Buffer.byteLength(value);
      if (byteSize > MAX_VALUE_BYTES) {
        throw new Error(`value must be at most ${MAX_VALUE_BYTES} bytes, received ${byteSize}`);
      }
      this.items.set(key, value);
    },
    deleteItem: async (key) => {
      this.assertAccessible(key);
      this.items.delete(key);
    },
  };
}
