import { fillField, pressButton } from "./controls";
import { chooseOption } from "./options";

export const newWorkOrderScreen = {
  open: () => pressButton("New order"),

  async choose(fieldLabel: "Asset" | "Checklist" | "Assign to", optionLabel: string) {
    await pressButton(new RegExp(`^${fieldLabel},`));
    await chooseOption(optionLabel);
  },

  create: () => pressButton("Create work order"),
};

export const recurrenceSheet = {
  async setRepeat(intervalText: string, unitLabel: string) {
    await fillField("Repeat every", intervalText);
    await chooseOption(unitLabel);
    await pressButton("Set repeat");
  },
};

export const workOrderMenu = {
  async choose(actionLabel: string) {
    await pressButton("Manage work order");
    await pressButton(actionLabel);
  },
};
