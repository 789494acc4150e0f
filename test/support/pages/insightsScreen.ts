import { act, fireEvent, screen } from "@testing-library/react-native";

import { openTab, WAIT_OPTIONS } from "./controls";

export const insightsScreen = {
  open: () => openTab("Insights"),

  async choosePeriod(name: string) {
    const choice = await screen.findByRole("radio", { name }, WAIT_OPTIONS);
    await act(async () => fireEvent.press(choice));
  },

  findFigure: (label: string | RegExp) => screen.findByLabelText(label, {}, WAIT_OPTIONS),

  findOrders: () => screen.findAllByTestId("insight-order", {}, WAIT_OPTIONS),

  async openFirstOrder() {
    const [card] = await insightsScreen.findOrders();
    await act(async () => fireEvent.press(card!));
  },
};

export const assetTrends = {
  findCharts: () => screen.findAllByTestId("trend-card", {}, WAIT_OPTIONS),
};
