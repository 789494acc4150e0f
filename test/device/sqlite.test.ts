import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { expoSqlite } from "@/services/device/expo/sqlite";
import { File, files, resetFileSystem } from "@/test/support/nativeModules/expoFileSystem";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/nativeModules/expoFileSystem"),
);
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/documents/SQLite",
  deleteDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

beforeEach(() => {
  resetFileSystem();
  // The native function deletes the main file only, and rejects when it is missing.
  jest
    .mocked(deleteDatabaseAsync)
    .mockImplementation(async (fileName) =>
      new File("file:///documents/SQLite", fileName).delete(),
    );
});

it("reports the number of changed rows", async () => {
  const runAsync = async () => ({ changes: 3, lastInsertRowId: 9 });
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ runAsync });
  const connection = await expoSqlite.open("user.db");

  expect(await connection.run("DELETE FROM notes", [])).toEqual({ changeCount: 3 });
});

it("deletes the write-ahead log together with the database", async () => {
  for (const suffix of ["", "-wal", "-shm"])
    files.set(`file:///documents/SQLite/user.db${suffix}`, "");

  await expoSqlite.delete("user.db");

  expect(files.size).toBe(0);
});

it("ignores a database that does not exist", async () => {
  await expect(expoSqlite.delete("missing.db")).resolves.toBeUndefined();
});
