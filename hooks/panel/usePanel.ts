import { useState } from "react";

import { useLocalList, useLocalQuery, type LocalList } from "@/hooks/useLocalQuery";
import { useWorkspace } from "@/hooks/useSession";
import { EMPTY_PANEL_FILTER, type PanelFilter } from "@/services/panel/panelFilter";
import {
  countPanelItems,
  listPanelItems,
  type PanelCounts,
  type PanelItem,
  type PanelTab,
  type PanelView,
} from "@/services/panel/panelQueries";

export interface Panel {
  view: PanelView;
  counts: PanelCounts | undefined;
  list: LocalList<PanelItem>;
  selectTab(tab: PanelTab): void;
  changeFilter(changes: Partial<PanelFilter>): void;
  toggleSort(): void;
}

/** Urgency no longer matters for completed orders, so that tab starts with the latest. */
const INITIAL_NEWEST_FIRST = { active: false, completed: true };

export function usePanel(): Panel {
  const workspace = useWorkspace();
  const [tab, selectTab] = useState<PanelTab>("active");
  const [filter, setFilter] = useState(EMPTY_PANEL_FILTER);
  const [newestFirst, setNewestFirst] = useState(INITIAL_NEWEST_FIRST);
  const sortKey = tab === "completed" ? "completed" : "active";
  const view = { tab, filter, isNewestFirst: newestFirst[sortKey] };
  const { actor, device } = workspace;

  const list = useLocalList(["panelItems", actor.role, view], (reader, limit) =>
    listPanelItems(reader, workspace, view, { limit, nowMs: device.getTime() }),
  );
  const { data: counts } = useLocalQuery(
    ["panelCounts", actor.role, filter],
    (reader) => countPanelItems(reader, workspace, filter, device.getTime()),
    { keepsPreviousResult: true },
  );

  return {
    view,
    counts,
    list,
    selectTab,
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    toggleSort: () => setNewestFirst({ ...newestFirst, [sortKey]: !view.isNewestFirst }),
  };
}
