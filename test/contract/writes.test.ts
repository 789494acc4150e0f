import { randomUUID } from "node:crypto";

import { createApiCaller } from "@/test/support/apiCaller";

import { describeContract, getTimestamp } from "./backends";

const buildStepWrite = (values: object, offsetMs = 0) => ({
  values,
  updatedAt: getTimestamp(offsetMs),
});

const buildBatchWrite = (woId: string, body: ReturnType<typeof buildStepWrite>) => ({
  entity: "stepResult",
  woId,
  stepId: "measure",
  body,
});

describeContract("writes", (createFixture) => {
  it("numbers orders from 1001", async () => {
    const { workOrder, createWorkOrder } = await createFixture();

    expect([workOrder.number, (await createWorkOrder()).number]).toEqual([1001, 1002]);
  });

  it("derives status, progress and failure from a step result", async () => {
    const { workOrder, stepPath, callAsTechnician, fetchWorkOrder } = await createFixture();

    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 24, pressure: 11 }));

    expect(await fetchWorkOrder(workOrder.id)).toMatchObject({
      status: "in_progress",
      progress: 33,
      failed: true,
      stepResults: [{ complete: true }],
    });
  });

  it("returns the stored record to a write that is older", async () => {
    const { stepPath, callAsTechnician } = await createFixture();
    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 20 }));

    const response = await callAsTechnician(
      `PUT ${stepPath}`,
      buildStepWrite({ voltage: 10 }, -60_000),
    );

    expect(response).toMatchObject({ status: 200, body: { values: { voltage: 20 } } });
  });

  it("keeps a superseded write in the activity", async () => {
    const { stepPath, orderPath, callAsTechnician, callAsManager } = await createFixture();
    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 20 }));

    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 10 }, -60_000));

    expect((await callAsManager(`GET ${orderPath}/activity`)).body.events).toContainEqual(
      expect.objectContaining({
        entityId: "measure",
        outcome: "superseded",
        newValues: { voltage: 10 },
      }),
    );
  });

  it("caps a future timestamp at its own time", async () => {
    const { stepPath, callAsTechnician } = await createFixture();

    const { body } = await callAsTechnician(
      `PUT ${stepPath}`,
      buildStepWrite({ voltage: 20 }, 86_400_000),
    );

    expect(body.updatedAt <= getTimestamp()).toBe(true);
  });

  it("returns the first result to a replay", async () => {
    const { stepPath, callAsTechnician } = await createFixture();
    const write = buildStepWrite({ voltage: 10 });
    const headers = { "Idempotency-Key": randomUUID() };
    const firstResponse = await callAsTechnician(`PUT ${stepPath}`, write, headers);
    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 20 }));

    expect(await callAsTechnician(`PUT ${stepPath}`, write, headers)).toEqual(firstResponse);
  });

  it("gives each write of a batch its own result", async () => {
    const { workOrder, orgPath, callAsTechnician } = await createFixture();
    const writes = [80, 24].map((voltage) =>
      buildBatchWrite(workOrder.id, buildStepWrite({ voltage })),
    );

    const { body } = await callAsTechnician(`POST ${orgPath}/batch`, { writes });

    expect(body.results).toMatchObject([
      { status: 422 },
      { status: 200, stepResult: { values: { voltage: 24 } } },
    ]);
  });

  it("answers a step result that it stored as sent with a receipt, when asked to", async () => {
    const { team, workOrder, orgPath, callAsTechnician } = await createFixture();
    const write = buildBatchWrite(workOrder.id, buildStepWrite({ voltage: 24 }, -1_000));

    const { body } = await callAsTechnician(`POST ${orgPath}/batch`, {
      writes: [write],
      preferReceipts: true,
    });

    const stepResultReceipt = {
      complete: false,
      updatedAt: write.body.updatedAt,
      updatedBy: team.technician.uid,
      revision: expect.any(Number),
    };
    expect(body.results).toEqual([{ status: 200, stepResultReceipt }]);
  });

  it("answers a superseded write with the whole record instead of a receipt", async () => {
    const { workOrder, orgPath, stepPath, callAsTechnician } = await createFixture();
    await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 20 }));

    const { body } = await callAsTechnician(`POST ${orgPath}/batch`, {
      writes: [buildBatchWrite(workOrder.id, buildStepWrite({ voltage: 10 }, -60_000))],
      preferReceipts: true,
    });

    expect(body.results).toMatchObject([{ stepResult: { values: { voltage: 20 } } }]);
  });

  it("resolves the manager's and the technician's fields separately", async () => {
    const { workOrder, orderPath, callAsTechnician, updateWorkOrder } = await createFixture();
    const offlineEdit = { diagnosisNotes: "Worn belt", updatedAt: getTimestamp() };
    await updateWorkOrder(workOrder.id, { priority: "high" });

    const { body } = await callAsTechnician(`PUT ${orderPath}`, offlineEdit);

    expect(body).toMatchObject({ priority: "high", diagnosisNotes: "Worn belt" });
  });

  it("never moves the status backward", async () => {
    const { workOrder, updateWorkOrder } = await createFixture();
    await updateWorkOrder(workOrder.id, { status: "in_progress" });

    expect((await updateWorkOrder(workOrder.id, { status: "open" })).status).toBe("in_progress");
  });

  it("assigns a group order to the member who starts it", async () => {
    const { backend, team, orgPath, createWorkOrder } = await createFixture();
    const { id } = await createWorkOrder({ assigneeUid: null, groupId: team.groupId });
    const call = await createApiCaller(backend, team.secondTechnician);

    const { body } = await call(`PUT ${orgPath}/work-orders/${id}`, {
      status: "in_progress",
      updatedAt: getTimestamp(),
    });

    expect(body.assigneeUid).toBe(team.secondTechnician.uid);
  });

  it("accepts a write from a former assignee", async () => {
    const { team, workOrder, stepPath, callAsTechnician, updateWorkOrder } = await createFixture();
    await updateWorkOrder(workOrder.id, { assigneeUid: team.secondTechnician.uid });

    expect(
      (await callAsTechnician(`PUT ${stepPath}`, buildStepWrite({ voltage: 24 }))).status,
    ).toBe(200);
  });

  it("names the existing asset when a serial is taken", async () => {
    const { orgPath, callAsManager, createAsset } = await createFixture();
    const { id, kind, brand, model } = await createAsset({ serial: "ab-1 " });
    const duplicate = { kind, brand, model, serial: "AB-1", updatedAt: getTimestamp() };

    expect(await callAsManager(`PUT ${orgPath}/assets/${randomUUID()}`, duplicate)).toMatchObject({
      status: 409,
      body: { code: "duplicate_serial", existingAssetId: id },
    });
  });

  it("refuses evidence whose file it does not hold", async () => {
    const { team, workOrder, orgPath, callAsTechnician } = await createFixture();

    const response = await callAsTechnician(`PUT ${orgPath}/evidence/${randomUUID()}`, {
      woId: workOrder.id,
      stepId: "isolate",
      slotId: "lock",
      mediaType: "photo",
      remotePath: `${team.orgId}/${"0".repeat(64)}.jpg`,
      capturedAt: getTimestamp(),
      updatedAt: getTimestamp(),
    });

    expect(response).toMatchObject({ status: 422, body: { code: "media_missing" } });
  });
});
