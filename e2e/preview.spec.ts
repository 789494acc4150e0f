import { getInput, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { readPdf } from "./support/pdf";
import { getRunEnvironment } from "./support/runEnvironment";

test.describe("the dev menu", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.updateSettings({ isMenuHidden: false });
    await page.getByRole("button", { name: "Dev menu" }).click();
  });

  test("signs in with a test login", async ({ page }) => {
    await page.getByText("technician@northgate.example.com").click();

    await expect(page.getByText("Northgate Service", { exact: true }).first()).toBeVisible();
  });

  test("keeps the API blocked across a reload while offline", async ({ app, page }) => {
    await page.getByRole("switch", { name: "Offline" }).click();
    await app.restart();

    await page.getByRole("button", { name: "Dev menu" }).click();
    await page.getByText("technician@northgate.example.com").click();

    await expect(page.getByRole("alert")).toContainText("No answer from the server");
  });
});

test("the fake scanner reads a code typed inside a sheet", async ({ app, page }) => {
  await app.updateSettings({ isMenuHidden: false });
  await app.signIn("manager");
  await expect(page.getByRole("tab", { name: /^Completed, [1-9]/ })).toBeVisible();
  await pressButton(page, "New order");
  await pressButton(page, "Scan asset");

  await getInput(page, "Code in front of the camera").click();
  await page.keyboard.type("000123\n");

  await expect(page.getByRole("button", { name: /^Asset, Brisk 12 kW chiller/ })).toBeVisible();
});

test("a second tab says that the preview is already open", async ({ app, page }) => {
  await app.signIn("technician");

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());

  await expect(secondTab.getByText("The preview is open in another tab.")).toBeVisible();
});

test.describe("the print process", () => {
  const printHtml = (html: string, origin = "http://localhost:8081") =>
    fetch(getRunEnvironment().printUrl, { method: "POST", body: html, headers: { origin } });

  test("prints the text of a page and runs none of its scripts", async () => {
    const response = await printHtml("<p>Report</p><script>document.write('script')</script>");

    const { text } = await readPdf(new Uint8Array(await response.arrayBuffer()));
    expect(text).toBe("Report");
  });

  test("refuses a page that is not on localhost", async () => {
    const response = await printHtml("<p>Report</p>", "https://example.com");

    expect(response.status).toBe(403);
  });
});

for (const providerName of ["Apple", "Google"]) {
  test(`the fake ${providerName} sign-in is accepted by the dev server`, async ({ app, page }) => {
    await page.getByRole("button", { name: `Sign in with ${providerName}` }).click();

    await app.chooseIdentity("visitor@example.com");

    await expect(page.getByText("Ask your organization for an invitation")).toBeVisible();
  });
}
