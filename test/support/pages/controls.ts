import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Longer than the default, since a screen can wait for a sync on a busy machine. */
export const WAIT_OPTIONS = { timeout: 5000 };

export const findText = (text: string | RegExp) => screen.findByText(text, {}, WAIT_OPTIONS);

export const findButton = (name: string | RegExp) =>
  screen.findByRole("button", { name }, WAIT_OPTIONS);

export const findField = (label: string) => screen.findByLabelText(label, {}, WAIT_OPTIONS);

export const findTab = (name: string) =>
  screen.findByRole("tab", { name: new RegExp(`^${name}`) }, WAIT_OPTIONS);

export const waitUntil = (assertion: () => unknown) => waitFor(assertion, WAIT_OPTIONS);

export async function pressButton(name: string | RegExp) {
  await waitUntil(() => expect(screen.getByRole("button", { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

export async function fillField(label: string, text: string) {
  const field = await findField(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openTab(name: string) {
  fireEvent.press(await findTab(name));
}
