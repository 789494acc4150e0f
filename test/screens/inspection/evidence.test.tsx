import { act, fireEvent, screen } from "@testing-library/react-native";

import type { MediaType } from "@/domain/checklist";
import { buildField, buildSlot, buildStep } from "@/test/support/checklists";
import {
  findButton,
  findField,
  findText,
  pressButton,
  waitUntil,
} from "@/test/support/pages/controls";
import { drawingScreen, stepScreen, workOrderScreen } from "@/test/support/pages/inspectionScreens";
import { createScenario } from "@/test/support/scenario";

const DIAGONAL = [
  { x: 40, y: 20 },
  { x: 100, y: 60 },
  { x: 133.33, y: 250 },
];

async function openStepWithSlot(mediaType: MediaType) {
  const fields = [buildField({ required: false })];
  const scenario = await createScenario([
    buildStep({ title: "Gauge check", fields, evidence: [buildSlot({ mediaType })] }),
  ]);
  const { id: woId } = await scenario.createWorkOrder({ status: "in_progress" });
  const phone = await scenario.signIn();
  phone.device.setOffline(true);
  await stepScreen.open(phone, woId, "step");
  const listEvidence = async () => (await phone.getInspection(woId)).evidence;
  return { phone, woId, device: phone.device, listEvidence };
}

async function openPhoto() {
  const order = await openStepWithSlot("photo");
  await stepScreen.takePhoto();
  await stepScreen.openThumbnail("Photo 1");
  return order;
}

describe("a photo slot", () => {
  it("acceptance 1: keeps Next disabled and shows the hint while the photo is missing", async () => {
    await openStepWithSlot("photo");

    await act(async () => fireEvent.press(stepScreen.getNextButton()));

    expect(stepScreen.getNextButton()).toBeDisabled();
    expect(screen.getByText("Gauge face")).toBeOnTheScreen();
    expect(screen.getByText("Still needed: 1 photo")).toBeOnTheScreen();
  });

  it("enables Next once the photo is saved on the phone", async () => {
    await openStepWithSlot("photo");

    await stepScreen.takePhoto();

    expect(await findButton("Photo 1, Saved locally")).toBeOnTheScreen();
    expect(stepScreen.getNextButton()).toBeEnabled();
  });

  it("field case: keeps the typed value and the photo when the app dies in the camera", async () => {
    const { phone, woId, device } = await openStepWithSlot("photo");
    device.camera.queueCapture("hang");
    await stepScreen.enterMeasurement("Voltage", "24");
    await stepScreen.takePhoto();
    await waitUntil(() => expect(device.camera.captureCount).toBe(1));
    device.camera.setPendingCapture("photo");

    await workOrderScreen.killAndReopen(phone, woId);
    await workOrderScreen.openStep("Gauge check");

    expect(await findField("Voltage")).toHaveDisplayValue("24");
    expect(await stepScreen.findThumbnail("Photo 1")).toBeOnTheScreen();
  });
});

describe("a photo that a full disk refused", () => {
  async function openUnsavedPrompt() {
    const { device } = await openStepWithSlot("photo");
    const stopIntercepting = device.interceptCalls(({ name, phase }) => {
      if (name === "camera.capture" && phase === "after") device.disk.isFull = true;
    });
    await stepScreen.takePhoto();
    await findText("The photo is not saved yet");
    stopIntercepting();
    device.disk.isFull = false;
    return device;
  }

  it("is saved on request, with no second capture", async () => {
    const device = await openUnsavedPrompt();

    await pressButton("Save again");

    expect(await findButton("Photo 1, Saved locally")).toBeOnTheScreen();
    expect(device.camera.captureCount).toBe(1);
  });

  it("is not discarded by Android's back button", async () => {
    await openUnsavedPrompt();

    await act(async () => fireEvent(screen.getByText("Save again"), "requestClose"));

    expect(screen.getByText("The photo is not saved yet")).toBeOnTheScreen();
  });
});

describe("with the camera denied", () => {
  async function openDeniedPrompt() {
    const { device } = await openStepWithSlot("photo");
    device.camera.permission = "blocked";
    await stepScreen.takePhoto();
    await findButton("Not now");
    return device;
  }

  it("offers to open Settings", async () => {
    const device = await openDeniedPrompt();

    await act(async () => fireEvent.press(screen.getByLabelText("Open Settings")));

    expect(device.camera).toMatchObject({ openSettingsCount: 1, captureCount: 0 });
  });

  it("removes the prompt when the user returns with access granted", async () => {
    const device = await openDeniedPrompt();
    device.camera.permission = "granted";

    await act(async () => device.syncTriggers.emitAppStateChange(true));

    expect(screen.queryAllByText("Camera access is off")).toEqual([]);
  });
});

describe("a video slot", () => {
  it("field case: refuses a 75 s clip and stays empty", async () => {
    const { device, listEvidence } = await openStepWithSlot("video");
    device.camera.queueCapture({ durationMs: 75_000 });

    await stepScreen.recordVideo();

    expect(await findText(/This video is 75 s long/)).toBeOnTheScreen();
    expect(await listEvidence()).toEqual([]);
  });

  it("warns of low storage before the camera opens", async () => {
    const { device } = await openStepWithSlot("video");
    device.disk.availableBytes = 100_000_000;

    await stepScreen.recordVideo();

    expect(await findText("Storage is low")).toBeOnTheScreen();
    expect(device.camera.captureCount).toBe(0);
  });

  it("plays the recorded file", async () => {
    const { listEvidence } = await openStepWithSlot("video");
    await stepScreen.recordVideo();

    await stepScreen.openThumbnail("Video 1");

    const { player } = (await screen.findByTestId("video-view")).props;
    expect(player.source).toContain((await listEvidence())[0]!.remotePath);
  });
});

describe("the viewer", () => {
  it("replaces the photo with its retake", async () => {
    const { listEvidence } = await openPhoto();
    const [original] = await listEvidence();

    await pressButton("Retake");

    await waitUntil(() => expect(screen.getByLabelText("Retake")).toBeEnabled());
    const evidence = await listEvidence();
    expect(evidence).toHaveLength(1);
    expect(evidence[0]!.sha256).not.toBe(original!.sha256);
  });

  it("keeps the photo when the retake is cancelled", async () => {
    const { device, listEvidence } = await openPhoto();
    const evidence = await listEvidence();
    device.camera.queueCapture("cancel");

    await pressButton("Retake");

    await waitUntil(() => expect(screen.getByLabelText("Retake")).toBeEnabled());
    expect(await listEvidence()).toEqual(evidence);
  });

  it("deletes the photo after a confirmation", async () => {
    await openPhoto();
    await pressButton("Delete photo");

    await pressButton("Delete");

    expect(await findText("Still needed: 1 photo")).toBeOnTheScreen();
  });
});

describe("drawing", () => {
  it("saves an arrow as two rounded points inside the photo, and keeps the original", async () => {
    const { listEvidence } = await openPhoto();
    const [original] = await listEvidence();
    await pressButton("Draw");

    await drawingScreen.drawMark("Arrow", DIAGONAL);
    await pressButton("Save");

    await findButton("Retake");
    const points = [
      [0.1, 0.1],
      [0.333, 1],
    ];
    expect(await listEvidence()).toMatchObject([
      { sha256: original!.sha256, marks: [{ tool: "arrow", points }] },
    ]);
  });

  it("undoes the last mark", async () => {
    const { listEvidence } = await openPhoto();
    await pressButton("Draw");
    await drawingScreen.drawMark("Circle", DIAGONAL);
    await drawingScreen.drawMark("Pen", DIAGONAL);

    await pressButton("Undo");
    await pressButton("Save");

    await findButton("Retake");
    expect(await listEvidence()).toMatchObject([{ marks: [{ tool: "circle" }] }]);
  });

  it("asks before unsaved marks are dropped", async () => {
    await openPhoto();
    await pressButton("Draw");
    await drawingScreen.drawMark("Pen", DIAGONAL);

    await pressButton("Go back");

    expect(await findText("Discard your changes?")).toBeOnTheScreen();
  });
});
