import { getInput, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("keeps the focused field in view when a keyboard takes half the screen", async ({
  app,
  page,
}) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();
  await pressButton(page, "New asset");
  await getInput(page, "QR value").focus();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(page.getByText("Leave it empty to generate one.")).toBeInViewport({ ratio: 1 });
});
