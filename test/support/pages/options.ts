import { act, fireEvent, screen } from "@testing-library/react-native";

import { WAIT_OPTIONS } from "./controls";

/** Taps the option of a picker sheet or a choice group whose name contains `label`. */
export async function chooseOption(label: string) {
  const option = await screen.findByRole("radio", { name: new RegExp(label) }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(option));
}
