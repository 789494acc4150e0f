import type { ReactElement } from "react";

import type { IconName } from "@/constants/labels";

import { BottomSheet, type SheetProps } from "./BottomSheet";
import { IconHolder } from "./IconHolder";
import { ListRow } from "./ListRow";

/** iOS refuses to present a dialog, the camera or a share sheet while a modal is being dismissed. */
const MODAL_DISMISSAL_MS = 120;

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it may open another sheet or a dialog. */
  onPress: () => unknown;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} layout="rows">
      {actions.map(({ label, description, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          aria-label={label}
          title={label}
          titleColor={isDestructive ? "danger" : "text"}
          subtitle={description}
          leading={<IconHolder icon={icon} size={40} tone={isDestructive ? "danger" : "primary"} />}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            setTimeout(onPress, MODAL_DISMISSAL_MS);
          }}
        />
      ))}
    </BottomSheet>
  );
}
