import { defineSetting } from "@/services/database/settings";
import { createAssignedOrder } from "@/test/support/assignedOrder";

const counter = defineSetting<number>("counter");

async function openUserDatabase() {
  return (await createAssignedOrder()).phone.workspace.database;
}

it.each([
  ["foreign_keys", { foreign_keys: 1 }],
  ["busy_timeout", { timeout: 5000 }],
  ["synchronous", { synchronous: 2 }],
])("sets %s when it opens", async (pragma, expectedRow) => {
  const database = await openUserDatabase();

  expect(await database.read((reader) => reader.getFirst(`PRAGMA ${pragma}`))).toEqual(expectedRow);
});

it("runs overlapping transactions one after the other", async () => {
  const database = await openUserDatabase();
  const incrementCounter = () =>
    database.write(async (transaction) =>
      counter.save(transaction, ((await counter.load(transaction)) ?? 0) + 1),
    );

  await Promise.all([incrementCounter(), incrementCounter()]);

  expect(await database.read(counter.load)).toBe(2);
});

it("hides the writes of a failing transaction from a read that overlaps it", async () => {
  const database = await openUserDatabase();
  const write = database.write(async (transaction) => {
    await counter.save(transaction, 1);
    throw new Error("The callback failed");
  });

  const [, read] = await Promise.allSettled([write, database.read(counter.load)]);

  expect(read).toEqual({ status: "fulfilled", value: null });
});
