import { parseLink } from "@/app/navigation/links";
import { setInitialLink } from "@/test/support/links";
import { signInScreen } from "@/test/support/pages/accountScreens";
import { findText } from "@/test/support/pages/controls";
import { renderApp } from "@/test/support/renderApp";
import { createScenario } from "@/test/support/scenario";

it.each([
  ["torquemark://work-orders/a", "WorkOrder", { workOrderId: "a" }],
  ["torquemark://work-orders/a/steps/b", "Step", { workOrderId: "a", stepId: "b" }],
  ["torquemark://invitation?code=a.b", "Invitation", { code: "a.b" }],
  ["https://example.com/link/reset-password?code=a", "ResetPassword", { code: "a" }],
])("maps %s to %s", (url, name, params) => {
  expect(parseLink(url)).toEqual({ name, params });
});

it.each(["torquemark://", "torquemark://settings", "torquemark://work-orders/%E0%A4%A"])(
  "ignores %s",
  (url) => {
    expect(parseLink(url)).toBeNull();
  },
);

it("opens a linked work order once the user has signed in", async () => {
  const scenario = await createScenario();
  const { id, number } = await scenario.createWorkOrder();
  setInitialLink(`torquemark://work-orders/${id}`);
  renderApp(scenario.createPhone());

  await signInScreen.signIn(scenario.team.technician);

  expect(await findText(`Work order #${number}`)).toBeOnTheScreen();
});
