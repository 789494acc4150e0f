import type { ReactElement } from "react";

import { NoMatchCard } from "@/components/lists/NoMatchCard";
import { EmptyState } from "@/components/ui";
import { isFilterEmpty } from "@/services/panel/panelFilter";
import type { PanelCounts, PanelTab, PanelView } from "@/services/panel/panelQueries";
import { formatCount } from "@/utils/formatNumber";

const EMPTY_TAB_TEXTS: Record<PanelTab, { title: string; message: string }> = {
  active: { title: "All caught up", message: "Every work order is completed." },
  open: { title: "Nothing waiting to start", message: "New work orders appear here." },
  in_progress: { title: "Nothing in progress", message: "Orders appear here once started." },
  completed: { title: "Nothing completed yet", message: "Closed orders appear here." },
};

interface PanelEmptyStateProps {
  view: PanelView;
  counts: PanelCounts;
  isManager: boolean;
  onSelectTab: (tab: PanelTab) => void;
  onClearFilter: () => void;
}

export function PanelEmptyState({
  view,
  counts,
  isManager,
  onSelectTab,
  onClearFilter,
}: PanelEmptyStateProps): ReactElement {
  const hasOrders = counts.active + counts.completed > 0;

  if (isFilterEmpty(view.filter)) {
    if (hasOrders) return <EmptyState icon="checkmark-done" {...EMPTY_TAB_TEXTS[view.tab]} />;
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No work orders yet."
        message={
          isManager ? "Tap New order to create the first." : "Orders assigned to you appear here."
        }
      />
    );
  }

  if (hasOrders) {
    const matchingTab = counts.active > 0 ? "active" : "completed";
    return (
      <NoMatchCard
        title="No match in this tab"
        message="Another tab has a match."
        action={{
          label: `Show ${formatCount(counts[matchingTab], `${matchingTab} order`)}`,
          onPress: () => onSelectTab(matchingTab),
        }}
      />
    );
  }

  return (
    <NoMatchCard
      title="No matching work orders"
      message="Check the spelling, or remove a filter."
      action={{ label: "Show all orders", onPress: onClearFilter }}
    />
  );
}
