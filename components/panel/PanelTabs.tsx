import type { ReactElement } from "react";

import { Row, StatTile } from "@/components/ui";
import { STATUS_APPEARANCE } from "@/constants/labels";
import { WORK_ORDER_STATUSES } from "@/domain/workOrder";
import type { PanelCounts, PanelTab } from "@/services/panel/panelQueries";
import { formatNumber } from "@/utils/formatNumber";

const PANEL_TABS = ["active", ...WORK_ORDER_STATUSES] as const;

interface PanelTabsProps {
  /** Undefined while they are not known. */
  counts: PanelCounts | undefined;
  selectedTab: PanelTab;
  onSelect: (tab: PanelTab) => void;
}

export function PanelTabs({ counts, selectedTab, onSelect }: PanelTabsProps): ReactElement {
  return (
    <Row role="tablist" gap={6}>
      {PANEL_TABS.map((tab) => (
        <StatTile
          key={tab}
          label={tab === "active" ? "Active" : STATUS_APPEARANCE[tab].label}
          value={counts ? formatNumber(counts[tab]) : "–"}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </Row>
  );
}
