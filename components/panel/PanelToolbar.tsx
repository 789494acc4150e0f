import { useState, type ReactElement } from "react";

import { FilterChip, FilterChipRow, Row, SearchField } from "@/components/ui";
import { countCriteria, type PanelFilter } from "@/services/panel/panelFilter";
import type { PanelView } from "@/services/panel/panelQueries";

import { DisclosureButton } from "./DisclosureButton";
import { ManagerFilters } from "./ManagerFilters";

interface PanelToolbarProps {
  view: PanelView;
  isManager: boolean;
  onChangeFilter: (changes: Partial<PanelFilter>) => void;
  onToggleSort: () => void;
}

/** One row, which leaves a small phone to the orders. The button beside the search opens a second. */
export function PanelToolbar({
  view,
  isManager,
  onChangeFilter,
  onToggleSort,
}: PanelToolbarProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row>
        <SearchField
          label="Search number, asset or serial"
          placeholder="Number, asset or serial"
          value={view.filter.searchText}
          onChangeText={(searchText) => onChangeFilter({ searchText })}
          isFlexible
        />
        <DisclosureButton
          icon={isManager ? "options-outline" : "swap-vertical"}
          label={isManager ? "Sort and filter" : "Sort"}
          activeCount={countCriteria(view.filter)}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <FilterChipRow>
          {!isManager && (
            <FilterChip
              label="Most urgent first"
              isSelected={!view.isNewestFirst}
              onPress={() => view.isNewestFirst && onToggleSort()}
            />
          )}
          <FilterChip
            label="Newest first"
            icon="swap-vertical"
            isSelected={view.isNewestFirst}
            onPress={onToggleSort}
          />
          {isManager && <ManagerFilters filter={view.filter} onChange={onChangeFilter} />}
        </FilterChipRow>
      )}
    </>
  );
}
