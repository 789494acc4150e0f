import { expect, type Page } from "@playwright/test";

import type { ApiServer } from "./apiServer";
import { getInput, pressButton } from "./controls";
import type { PreviewApp } from "./previewApp";

type Fraction = [x: number, y: number];

const DOWNLOAD_TIMEOUT_MS = 60_000;

const SIGNATURE_POINTS = Array.from({ length: 40 }, (_, index): Fraction => {
  const swing = Math.exp(-index / 22);
  return [
    0.1 + index * 0.02 + 0.05 * swing * Math.cos(index * 0.9),
    0.55 + 0.33 * swing * Math.sin(index * 0.9),
  ];
});

/** Signs in as the technician, and waits until the phone has downloaded the order's photos. */
export async function signInWithPhotos(app: PreviewApp, api: ApiServer, orderNumber: number) {
  const photos = await api.runSql(
    `SELECT remote_path FROM evidence JOIN work_orders ON work_orders.id = evidence.wo_id
     WHERE number = $1 AND media_type = 'photo'`,
    [orderNumber],
  );
  const downloads = photos.map(({ remote_path: remotePath }) =>
    app.page.waitForResponse(
      (response) => {
        const isDownload = response.request().method() === "GET";
        return isDownload && response.url().endsWith(remotePath);
      },
      { timeout: DOWNLOAD_TIMEOUT_MS },
    ),
  );
  await Promise.all([app.signIn("technician"), ...downloads]);
}

/** The technician's path, from the Panel to the report. */
export class InspectionPage {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Earlier screens of the stack stay in the page, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getInput(label: string) {
    return getInput(this.page, label);
  }

  async pressButton(name: string | RegExp) {
    await pressButton(this.page, name);
  }

  async openOrder(orderNumber: number) {
    await this.page.getByRole("searchbox").fill(String(orderNumber));
    await this.page
      .getByTestId("work-order-card")
      .filter({ hasText: `#${orderNumber}` })
      .click();
    await expect(this.getText(`Work order #${orderNumber}`)).toBeVisible();
  }

  async chooseAnswer(fieldLabel: string, answer: string) {
    const group = this.page.getByRole("radiogroup", { name: fieldLabel });
    await group.getByRole("radio", { name: answer }).click();
  }

  /** `position` counts from 1 within the step's only slot. */
  async takePhoto(position = 1) {
    await this.pressButton(/^(Take|Add) photo$/);
    await expect(this.getButton(new RegExp(`^Photo ${position},`))).toBeVisible();
  }

  async drawStroke(surfaceLabel: string, points: Fraction[]) {
    const surface = this.page.getByRole("img", { name: surfaceLabel });
    await surface.hover();
    const box = (await surface.boundingBox())!;
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async drawMark(tool: "Arrow" | "Circle" | "Pen", ...points: Fraction[]) {
    await this.chooseAnswer("Tool", tool);
    await this.drawStroke("Photo to draw on", points);
  }

  async chooseCause(label: string) {
    await this.page.getByRole("searchbox", { name: "Search causes" }).fill(label);
    await this.page.getByRole("radio", { name: label }).click();
  }

  async drawSignature(name: string) {
    await this.getInput("Printed name").fill(name);
    await this.drawStroke("Signature pad", SIGNATURE_POINTS);
  }

  async addSignature(role: "Technician" | "Customer", name: string) {
    await this.pressButton(new RegExp(`${role} signature`));
    await this.drawSignature(name);
    await this.pressButton("Save signature");
  }

  /** Completes the last two steps of the seeded "No cooling" checklist, and its diagnosis. */
  async finishCoolingOrder() {
    await this.getInput("Evaporating temperature").fill("-18,5");
    await this.getInput("Suction pressure").fill("2.25");
    await this.chooseAnswer("Condenser coil", "Dusty");
    await this.takePhoto();
    await this.pressButton("Next");
    await this.getInput("Glycol outlet temperature").fill("-7.5");
    await this.chooseAnswer("Cooling restored", "Yes");
    await this.pressButton("Next");
    await this.chooseCause("Refrigerant leak");
  }

  async closeOrder() {
    await expect(this.getText("A closed order can no longer be changed.")).toBeVisible();
    await this.pressButton("Close order");
    await expect(this.getText("Order closed")).toBeVisible({ timeout: 120_000 });
  }
}
