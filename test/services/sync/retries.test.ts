import { createJsonResponse } from "@/test/fakeApi/http";
import { captureEvidence } from "@/services/workOrders/captureEvidence";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import type { Phone } from "@/test/support/phone";

const countUploads = (phone: Phone) =>
  phone.device.network.deliveredRoutes.filter((route) => route === "POST /media").length;

/** Runs the sync that a timer would start, which respects retry delays. */
const runScheduledSync = (phone: Phone) => phone.state.userSession.scheduler.syncNow();

describe("retries", () => {
  it("waits 5 s, 30 s, 2 min, 10 min and then 30 min between attempts", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.setOffline(true);
    const delaysInSeconds = [];

    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
      const nowMs = Date.now() + attemptIndex * 3_600_000;
      phone.device.clock.freezeAt(nowMs);
      await runScheduledSync(phone);
      const upload = (await phone.listQueue()).find((item) => item.entity === "media")!;
      delaysInSeconds.push((upload.nextAttemptAt - nowMs) / 1000);
    }

    expect(delaysInSeconds).toEqual([5, 30, 120, 600, 1800, 1800]);
  });

  it("sends nothing before the retry delay has passed, also after a restart", async () => {
    const { phone, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    phone.device.network.dropNextRequest("/batch");
    await runScheduledSync(phone);

    await phone.restart();
    await runScheduledSync(phone);

    expect(await phone.listQueue()).toMatchObject([{ attempts: 1 }, { attempts: 1 }]);
  });

  it("does not wait for a retry time that a clock ahead had set", async () => {
    const { phone, measureStep } = await createAssignedOrder();
    phone.device.clock.offsetMs = 365 * 86_400_000;
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    phone.device.network.dropNextRequest("/batch");
    await runScheduledSync(phone);

    phone.device.clock.offsetMs = 0;
    await runScheduledSync(phone);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("stops waiting as soon as the server answers again", async () => {
    const { phone, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    const endOutage = phone.device.network.intercept(() => new Response(null, { status: 503 }));
    await runScheduledSync(phone);

    endOutage();
    await runScheduledSync(phone);
    await runScheduledSync(phone);

    expect(await phone.listQueue()).toEqual([]);
  });

  it("stops showing offline at the first accepted request", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    const { syncStore } = phone.state.userSession;
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.setOffline(true);
    await phone.sync();
    let isOfflineAfterUpload;
    phone.device.network.interceptNext("/batch", (request, send) => {
      isOfflineAfterUpload = syncStore.getState().isOffline;
      return send(request);
    });

    phone.device.setOffline(false);
    await phone.sync();

    expect(isOfflineAfterUpload).toBe(false);
  });

  it.each([429, 500, 503])("retries later after status %i", async (status) => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    const response = createJsonResponse({ code: "busy", message: "Try later." }, status);
    phone.device.network.replaceNextResponse("POST /media", response);

    await phone.sync();

    const upload = (await phone.listQueue()).find((item) => item.entity === "media");
    expect(upload).toMatchObject({ state: "local", attempts: 1, isRefused: false });
  });

  it("sends again an item that was in flight when the app died", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await new Promise<void>((resolve) => {
      phone.device.network.interceptNext("/batch", () => {
        resolve(phone.restart());
        throw new Error("The connection closed with the app");
      });
      void phone.sync();
    });

    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).stepResults).toHaveLength(1);
  });

  it("keeps an edit pending that was made while its item was in flight", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    phone.device.network.interceptNext("/batch", async (request, send) => {
      await saveStepInputs(phone.workspace, measureStep, { voltage: "25" });
      return send(request);
    });

    await phone.sync();

    expect((await scenario.fetchWorkOrder(woId)).stepResults[0]!.values).toEqual({ voltage: 25 });
  });

  it("syncs other orders when the writes of one make the server fail", async () => {
    const { scenario, phone, woId, measureStep } = await createAssignedOrder();
    const otherOrder = await scenario.createWorkOrder();
    await phone.sync();
    await saveStepInputs(phone.workspace, measureStep, { voltage: "24" });
    await saveStepInputs(
      phone.workspace,
      { ...measureStep, woId: otherOrder.id },
      { voltage: "12" },
    );
    phone.device.network.intercept(async (request, send) =>
      (await request.clone().text()).includes(woId)
        ? new Response("", { status: 500 })
        : send(request),
    );

    await phone.sync();
    await phone.sync();

    expect(new Set((await phone.listQueue()).map((item) => item.woId))).toEqual(new Set([woId]));
  });

  it("field case: a lost response leaves one record, one file and no error", async () => {
    const { scenario, phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.network.dropNextResponse("POST /media");
    await phone.sync();
    phone.device.network.dropNextResponse("/batch");
    await phone.sync();

    await phone.sync();

    const { evidence, media, auditEvents } = scenario.organization;
    expect(evidence.list()).toHaveLength(1);
    expect(media.size).toBe(1);
    expect(auditEvents.filter((event) => event.entity === "evidence")).toHaveLength(1);
    expect(await phone.listQueue()).toEqual([]);
  });

  it("field case: photos 1 to 39 are not sent again after a drop at photo 40 of 100", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    for (let photoIndex = 0; photoIndex < 100; photoIndex++) {
      await captureEvidence(phone.workspace, lockSlot);
    }
    const reconnect = phone.device.network.intercept((request, send) =>
      countUploads(phone) < 39
        ? send(request)
        : Promise.reject(new Error("The connection dropped")),
    );
    await phone.sync();

    reconnect();
    await phone.sync();

    expect(countUploads(phone)).toBe(100);
    expect(await phone.listQueue()).toEqual([]);
  });

  it("field case: an upload that arrives cut short stays pending and keeps its file", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.network.interceptNext("POST /media", async (request, send) => {
      const body = Buffer.from(await request.arrayBuffer());
      const fileEnd = body.lastIndexOf("\r\n--");
      const shortBody = Buffer.concat([body.subarray(0, fileEnd - 8), body.subarray(fileEnd)]);
      return send(new Request(request, { body: shortBody }));
    });

    await phone.sync();

    expect((await phone.listQueue()).map((item) => item.entity)).toEqual(["media", "evidence"]);
    expect(phone.device.disk.documents.size).toBe(1);
  });

  it("field case: a Wi-Fi login page that answers 200 leaves items pending with an error", async () => {
    const { phone, lockSlot } = await createAssignedOrder();
    await captureEvidence(phone.workspace, lockSlot);
    phone.device.network.intercept(() => new Response("<html>Log in to continue</html>"));

    await phone.sync();

    const loginPageFailure = { isRefused: false, lastError: expect.stringContaining("Wi-Fi") };
    expect(await phone.listQueue()).toMatchObject([
      loginPageFailure,
      loginPageFailure,
      { attempts: 0 },
    ]);
  });

  it("field case: pending photos upload after the documents directory has moved", async () => {
    const { scenario, phone, lockSlot } = await createAssignedOrder();
    for (let photoIndex = 0; photoIndex < 3; photoIndex++) {
      await captureEvidence(phone.workspace, lockSlot);
    }

    phone.device.disk.moveDocumentsDirectory();
    await phone.restart();
    await phone.sync();

    expect(scenario.organization.media.size).toBe(3);
  });
});
