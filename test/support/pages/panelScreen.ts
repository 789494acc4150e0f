import { act, fireEvent, screen } from "@testing-library/react-native";

import { fillField, findTab, pressButton, WAIT_OPTIONS, waitUntil } from "./controls";
import { chooseOption } from "./options";

const CARD_TEST_ID = "work-order-card";

/** FlashList moves a recycled cell by its offset, so the tree's order is not the screen's. */
function getListIndex(element: ReturnType<typeof screen.getByTestId>): number {
  return element.props.index ?? getListIndex(element.parent!);
}

export const panelScreen = {
  findCards: () => screen.findAllByTestId(CARD_TEST_ID, {}, WAIT_OPTIONS),

  /** Waits until the list holds exactly one card for each text, in this order. */
  waitForCards: (...texts: string[]) =>
    waitUntil(() => {
      const cards = screen
        .queryAllByTestId(CARD_TEST_ID)
        .sort((a, b) => getListIndex(a) - getListIndex(b));
      expect(cards).toHaveLength(texts.length);
      texts.forEach((text, index) =>
        expect(cards[index]).toHaveTextContent(text, { exact: false }),
      );
    }),

  async openFirstOrder() {
    const [card] = await panelScreen.findCards();
    await act(async () => fireEvent.press(card!));
  },

  async selectTab(label: string) {
    fireEvent.press(await findTab(`${label},`));
  },

  search: (text: string) => fillField("Search number, asset or serial", text),

  async filterBy(chipLabel: string, optionLabel: string) {
    await pressButton("Sort and filter");
    await pressButton(chipLabel);
    await chooseOption(optionLabel);
  },

  pullToRefresh: () =>
    act(async () => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh()),
};
