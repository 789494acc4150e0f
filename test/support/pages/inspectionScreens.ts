import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { setInitialLink } from "@/test/support/links";
import type { Phone } from "@/test/support/phone";
import { killAndReopenApp, renderApp } from "@/test/support/renderApp";

import { fillField, findButton, findField, findText, pressButton } from "./controls";
import { chooseOption } from "./options";

const SURFACE_SIZE = { width: 400, height: 200 };

type Position = { x: number; y: number };

/** Drags across a surface of 400 by 200 points. */
async function drawStroke(surfaceLabel: string, positions: Position[]) {
  const layoutEvent = { nativeEvent: { layout: SURFACE_SIZE } };
  const surface = await findField(surfaceLabel);
  await act(async () => fireEvent(surface, "layout", layoutEvent));
  // The first two events begin and activate the gesture.
  const events = [...positions.slice(0, 1), ...positions, ...positions.slice(-1)];
  await act(async () => fireGestureHandler(getByGestureTestId("drawing-gesture"), events));
}

const getOrderLink = (woId: string) => `torquemark://work-orders/${woId}`;

export const workOrderScreen = {
  async open(phone: Phone, woId: string) {
    setInitialLink(getOrderLink(woId));
    renderApp(phone);
    await findText(/^\d+ of \d+ steps?$/);
  },
  async killAndReopen(phone: Phone, woId: string) {
    setInitialLink(getOrderLink(woId));
    await killAndReopenApp(phone);
  },
  findStep: (title: string) => findButton(new RegExp(title)),
  openStep: (title: string) => pressButton(new RegExp(title)),
};

export const stepScreen = {
  async open(phone: Phone, woId: string, stepId: string) {
    setInitialLink(`${getOrderLink(woId)}/steps/${stepId}`);
    renderApp(phone);
    await findText(/^Step \d+ of|This step is/);
  },
  /** Returns to the first incomplete step. */
  async killAndReopen(phone: Phone, woId: string) {
    await workOrderScreen.killAndReopen(phone, woId);
    await pressButton(/^Continue step/);
  },
  enterMeasurement: fillField,
  async chooseAnswer(fieldLabel: string, answer: string) {
    const option = within(await findField(fieldLabel)).getByRole("radio", { name: answer });
    await act(async () => fireEvent.press(option));
  },
  async leaveField(label: string) {
    const field = await findField(label);
    await act(async () => fireEvent(field, "blur"));
  },
  getNextButton: () => screen.getByRole("button", { name: "Next" }),
  takePhoto: () => pressButton(/^(Take|Add) photo$/),
  recordVideo: () => pressButton("Record video"),
  findThumbnail: (name: string) => findButton(new RegExp(`^${name},`)),
  openThumbnail: (name: string) => pressButton(new RegExp(`^${name},`)),
};

export const drawingScreen = {
  async drawMark(tool: string, positions: Position[]) {
    await chooseOption(tool);
    await drawStroke("Photo to draw on", positions);
  },
};

export const diagnosisScreen = {
  async open(phone: Phone, woId: string) {
    await workOrderScreen.open(phone, woId);
    await pressButton(/A root cause is required/);
    await findField("Search causes");
  },
  searchCauses: (text: string) => fillField("Search causes", text),
  chooseCategory: chooseOption,
  chooseCause: chooseOption,
  enterNotes: (text: string) => fillField("Notes", text),
};

export const reportScreen = {
  /** For an order whose steps are complete, or that is closed. */
  async open(phone: Phone, woId: string) {
    await workOrderScreen.open(phone, woId);
    await pressButton(/Close & report|View report/);
    await findText(/^Root cause/);
  },
  async closeOrder() {
    await pressButton("Close order");
    await findText("Order closed");
  },
  async addSignature(role: string, name: string) {
    await pressButton(new RegExp(`${role} signature`));
    await fillField("Printed name", name);
    await drawStroke("Signature pad", [
      { x: 40, y: 100 },
      { x: 200, y: 50 },
    ]);
    await pressButton("Save signature");
    await findText(name);
  },
};
