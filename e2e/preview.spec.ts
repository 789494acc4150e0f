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
