import { render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";

import type { Phone } from "./phone";

/** Shows the whole app on the phone. From here on it also syncs by itself. */
export function renderApp(phone: Phone) {
  // Sync, queries, lists and tab transitions update from their own real timers, which no `act` call
  // can enclose. These tests wait for results instead. `act` and `fireEvent` still flush updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return render(<App runtime={phone.runtime} />);
}

/** Kills the app, which gets no chance to save anything, and opens it again. */
export async function killAndReopenApp(phone: Phone) {
  await phone.restart();
  screen.unmount();
  return renderApp(phone);
}
