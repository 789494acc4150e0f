import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui";

function renderButtonWithPendingWork() {
  let finishWork = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (finishWork = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  return { onPress, finishWork: () => act(async () => finishWork()) };
}

const getButton = () => screen.getByRole("button", { name: "Save" });

it("ignores a second tap while the work of the first is pending", () => {
  const { onPress } = renderButtonWithPendingWork();

  fireEvent.press(getButton());
  fireEvent.press(getButton());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("tells screen readers that it is busy", () => {
  renderButtonWithPendingWork();

  fireEvent.press(getButton());

  expect(getButton()).toBeBusy();
});

it("is enabled again when the work ends", async () => {
  const { finishWork } = renderButtonWithPendingWork();
  fireEvent.press(getButton());

  await finishWork();

  expect(getButton()).toBeEnabled();
});
