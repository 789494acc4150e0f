import { fillField, openInvitation } from "./support/accountActions";
import { readAuthenticator } from "./support/authenticator";
import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { InspectionPage } from "./support/inspectionPage";
import { readPdf } from "./support/pdf";
import type { PreviewApp } from "./support/previewApp";
import { startProductionServer } from "./support/productionServer";

const ORGANIZATION_NAME = "Acme Service";

let server: Awaited<ReturnType<typeof startProductionServer>>;

test.beforeAll(async () => {
  server = await startProductionServer();
});

test.afterAll(() => server.stop());

const runOrganizationCommand = (...commandArguments: string[]) =>
  server.runAdminCommand(...commandArguments, "--org", ORGANIZATION_NAME);

async function joinAndEnroll({ page }: PreviewApp, role: string, displayName: string) {
  const link = await runOrganizationCommand(
    "member",
    "invite",
    `${role}@example.com`,
    "--role",
    role,
  );
  await pressButton(page, "I have an invitation");
  await openInvitation(page, link);
  await fillField(page, "Your name", displayName);
  await fillField(page, "Choose a password", `the ${role} password`);
  await pressButton(page, "Create account and join");

  await fillField(page, "6-digit code", (await readAuthenticator(page)).getCode());
  await pressButton(page, "Turn on two-factor");
  await pressButton(page, "I have saved them");
  await expect(page.getByText("No work orders yet.")).toBeVisible();
}

test("a company goes from an empty production server to its first customer link", async ({
  openApp,
  request,
}) => {
  test.slow();

  await test.step("the operator creates the organization and imports its data", async () => {
    const options = ["--name", ORGANIZATION_NAME, "--admin-email", "admin@example.com"];
    await server.runAdminCommand("organization", "create", ...options, "--require-totp");
    await runOrganizationCommand("asset", "import", "docs/examples/assets.csv");
    await runOrganizationCommand(
      "template",
      "import",
      "docs/examples/checklist.csv",
      "--name",
      "Pump service",
    );
  });

  const managerApp = await openApp(server.url);
  const technicianApp = await openApp(server.url);
  await test.step("a manager and a technician accept their invitations and enroll", async () => {
    await joinAndEnroll(managerApp, "manager", "Service Manager");
    await joinAndEnroll(technicianApp, "technician", "Field Technician");
  });

  await test.step("the manager scans an imported asset and assigns an order", async () => {
    const { page } = managerApp;
    await pressButton(page, "Scan");
    await managerApp.scanCode("WS-00102");
    await pressButton(page, "Open work order");
    await pressButton(page, /^Checklist,/);
    await page.getByRole("radio", { name: /Pump service/ }).click();
    await pressButton(page, /^Assign to,/);
    await page.getByRole("radio", { name: /Field Technician/ }).click();
    await pressButton(page, "Create work order");
  });

  const inspection = new InspectionPage(technicianApp.page);
  await test.step("the technician completes and closes it", async () => {
    await inspection.openOrder(1001);
    await inspection.pressButton("Start");
    await inspection.chooseAnswer("Isolator locked and tagged", "Yes");
    await inspection.takePhoto();
    await inspection.pressButton("Next");
    await inspection.chooseAnswer("Seal free of leaks", "Yes");
    await inspection.chooseAnswer("Strainer condition", "Clean");
    await inspection.chooseAnswer("Strainer replaced", "No");
    await inspection.takePhoto(1);
    await inspection.takePhoto(2);
    await inspection.pressButton("Next");
    await inspection.getInput("Discharge pressure").fill("4,2");
    await inspection.getInput("Fluid temperature").fill("38");
    await inspection.pressButton("Record video");
    await inspection.pressButton("Next");
    await inspection.chooseCause("No fault found");
    await inspection.pressButton("Review and close");
    await inspection.closeOrder();
  });

  await test.step("the customer's link loads the report", async () => {
    await inspection.pressButton("Share link");
    const [url] = (await technicianApp.takeSharedMessage()).match(/http\S+/)!;
    const { text } = await readPdf(await (await request.get(url)).body());

    expect(text).toContain(ORGANIZATION_NAME);
    expect(text).toContain("HM7-004410");
    expect(text).toContain("Discharge pressure 4.2 bar");
  });
});
