import type { ReactElement } from "react";

import { Row, StatTile } from "@/components/ui";
import { STATUS_APPEARANCE } from "@/constants/labels";
import { WORK_ORDER_STATUSES } from "@/domain/workOrder";
import type { PanelTab } from "@/services/panel/panelQueries";
import { formatNumber } from "@/utils/formatNumber";

const PANEL_TABS = ["active", ...WORK_ORDER_STATUSES] as const;

interface PanelTabsProps {
  /** Returns undefined while the count is not known. */
  getCount: (tab: PanelTab) => number | undefined;
  selectedTab: PanelTab;
  onSelect: (tab: PanelTab) => void;
}

export function PanelTabs({ getCount, selectedTab, onSelect }: PanelTabsProps): ReactElement {
  function formatTabCount(tab: PanelTab): string {
    const count = getCount(tab);
    return count === undefined ? "–" : formatNumber(count);
  }

  return (
    <Row role="tablist" isWrapping gap={6}>
      {PANEL_TABS.map((tab) => (
        <StatTile
          key={tab}
          label={tab === "active" ? "Active" : STATUS_APPEARANCE[tab].label}
          value={formatTabCount(tab)}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </Row>
  );
}
