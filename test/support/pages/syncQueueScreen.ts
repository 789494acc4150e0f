import { screen, within } from "@testing-library/react-native";

import { findText, openTab, pressButton } from "./controls";

export const syncQueueScreen = {
  async open() {
    await openTab("Sync");
    await findText(/^(Retry|Sync) now$/);
  },

  retryNow: () => pressButton("Retry now"),

  /** Returns the card of the item whose title starts with `type`, as in "Photo". */
  getItem(type: string) {
    const titlePattern = new RegExp(`^${type} · `);
    const card = screen
      .getAllByTestId("queue-item")
      .find((candidate) => within(candidate).queryByText(titlePattern));
    if (!card) throw new Error(`The queue shows no item of type ${type}`);
    return card;
  },
};
