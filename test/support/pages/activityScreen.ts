import { screen } from "@testing-library/react-native";

import { pressButton, WAIT_OPTIONS } from "./controls";

export const activityScreen = {
  /** Starts on the Work order screen. */
  open: () => pressButton(/^Activity/),

  findEntries: () => screen.findAllByTestId("activity-entry", {}, WAIT_OPTIONS),

  /** Finds a value by what a screen reader says, as in "Voltage, from 12 V to 24 V". */
  findValue: (label: string) => screen.findByLabelText(label, {}, WAIT_OPTIONS),
};
