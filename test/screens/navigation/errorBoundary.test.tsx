import { fireEvent, render, screen } from "@testing-library/react-native";

import { ErrorBoundary } from "@/app/ErrorBoundary";
import { Text } from "@/components/ui";

it("mounts the screens again after a render error", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let isBroken = true;
  function UnreliableScreen() {
    if (isBroken) throw new Error("The screen failed to render");
    return <Text>Work orders</Text>;
  }
  render(
    <ErrorBoundary>
      <UnreliableScreen />
    </ErrorBoundary>,
  );
  isBroken = false;

  fireEvent.press(screen.getByRole("button", { name: "Reopen Torquemark" }));

  expect(screen.getByText("Work orders")).toBeOnTheScreen();
});
