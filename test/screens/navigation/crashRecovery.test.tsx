import { setInitialLink } from "@/test/support/links";
import { findText, pressButton } from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

jest.mock("@/app/assets/AssetDetailScreen", () => ({
  AssetDetailScreen() {
    throw new Error("AssetDetailScreen failed to render");
  },
}));

it("returns to the Panel after the screen of the launch link has crashed", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const scenario = await createScenario();
  // The system reports the launch link for as long as the process lives.
  setInitialLink("torquemark://assets/a");
  setInitialLink("torquemark://assets/a");
  renderApp(await scenario.signIn());

  await pressButton("Reopen Torquemark");

  expect(await findText("No work orders yet.")).toBeOnTheScreen();
});
