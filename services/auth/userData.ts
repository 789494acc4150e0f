import { openDatabase, type Database } from "@/services/database/database";
import type { DeviceServices } from "@/services/device/deviceServices";
import { getUserDirectory } from "@/services/media/mediaFiles";

/** Each user has their own database file and media directory. */
export interface UserDataStore {
  /** A database stays open after its sign-in expires, so a save in progress still commits. */
  open(uid: string): Promise<Database>;
  delete(uid: string): Promise<void>;
}

function getDatabaseFileName(uid: string): string {
  return `${uid}.db`;
}

export function createUserDataStore(device: DeviceServices): UserDataStore {
  const databases = new Map<string, Database>();

  return {
    async open(uid) {
      const database =
        databases.get(uid) ?? (await openDatabase(device.sqlite, getDatabaseFileName(uid)));
      databases.set(uid, database);
      return database;
    },

    async delete(uid) {
      await databases.get(uid)?.close();
      databases.delete(uid);
      await device.sqlite.delete(getDatabaseFileName(uid));
      await device.files.deleteDirectory(getUserDirectory(uid));
    },
  };
}
