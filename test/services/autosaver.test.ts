import { createAutosaver } from "@/services/workOrders/autosaver";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("saves 1 s after the last edit", async () => {
  const save = jest.fn();
  const autosaver = createAutosaver(save);
  autosaver.recordEdit("voltage", "2");
  await jest.advanceTimersByTimeAsync(999);
  autosaver.recordEdit("voltage", "24");

  await jest.advanceTimersByTimeAsync(1000);

  expect(save.mock.calls).toEqual([[{ voltage: "24" }]]);
});

it("passes only the fields edited since the last save", async () => {
  const save = jest.fn();
  const autosaver = createAutosaver(save);
  autosaver.recordEdit("voltage", "24");
  await autosaver.flush();
  autosaver.recordEdit("locked", false);

  await autosaver.flush();

  expect(save).toHaveBeenLastCalledWith({ locked: false });
});

it("keeps an edit that was made during a save", async () => {
  const autosaver = createAutosaver(async () => autosaver.recordEdit("voltage", "24"));
  autosaver.recordEdit("voltage", "2");

  await autosaver.flush();

  expect(autosaver.store.getState().unsavedInputs).toEqual({ voltage: "24" });
});

it("retries a failed save by itself", async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error("SQLITE_FULL"));
  const autosaver = createAutosaver(save);
  autosaver.recordEdit("voltage", "24");
  await autosaver.flush();

  await jest.advanceTimersByTimeAsync(5000);

  expect(save.mock.calls).toEqual([[{ voltage: "24" }], [{ voltage: "24" }]]);
  expect(autosaver.store.getState().errorMessage).toBeNull();
});
