import { useState, type ReactElement } from "react";

import { ChoiceGroup, EmptyState, ListGroup, ListRow, SearchField, Text } from "@/components/ui";
import { CAUSE_CATEGORY_APPEARANCE } from "@/constants/labels";
import { ROOT_CAUSE_CATEGORIES, type RootCauseCategory } from "@/domain/rootCause";
import type { CauseOption } from "@/services/workOrders/workOrderRelations";
import { formatCause } from "@/utils/formatInspection";
import { getSearchTerms, normalizeSearchText } from "@/utils/searchText";

const CATEGORY_CHOICES = ROOT_CAUSE_CATEGORIES.map((value) => ({
  value,
  ...CAUSE_CATEGORY_APPEARANCE[value],
}));

const FREQUENCY_WORDS: Record<number, string> = { 1: "once", 2: "twice" };

function describeOccurrences(count: number): string {
  return `Found ${FREQUENCY_WORDS[count] ?? `${count} times`} before on this asset`;
}

/** Starts at the chosen cause, or else at the one found most often on this asset. */
function getInitialCategory(causes: readonly CauseOption[], selectedId: string): RootCauseCategory {
  const [mostFrequent] = [...causes].sort((a, b) => b.occurrenceCount - a.occurrenceCount);
  const cause = causes.find(({ id }) => id === selectedId) ?? mostFrequent;
  return cause?.category ?? ROOT_CAUSE_CATEGORIES[0];
}

function matchesTerms(cause: CauseOption, terms: readonly string[]): boolean {
  const text = normalizeSearchText(`${formatCause(cause)} ${cause.category}`);
  return terms.every((term) => text.includes(term));
}

interface CausePickerProps {
  causes: readonly CauseOption[];
  /** Empty while no cause is chosen. */
  selectedId: string;
  onSelect: (causeId: string) => void;
}

/** Lists one category at a time. A search covers all four. */
export function CausePicker({ causes, selectedId, onSelect }: CausePickerProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState(() => getInitialCategory(causes, selectedId));
  const terms = getSearchTerms(searchText);
  const isSearching = terms.length > 0;
  const listedCauses = causes.filter((cause) =>
    isSearching ? matchesTerms(cause, terms) : cause.category === category,
  );

  function selectCategory(value: RootCauseCategory): void {
    setSearchText("");
    setCategory(value);
  }

  function renderCause(cause: CauseOption): ReactElement {
    return (
      <ListRow
        key={cause.id}
        title={cause.label}
        subtitle={
          cause.occurrenceCount > 0 && (
            <Text variant="footnote" color="primaryText">
              {describeOccurrences(cause.occurrenceCount)}
            </Text>
          )
        }
        trailing={cause.code}
        isChecked={cause.id === selectedId}
        onPress={() => {
          setCategory(cause.category);
          onSelect(cause.id);
        }}
      />
    );
  }

  return (
    <>
      <SearchField placeholder="Search causes" value={searchText} onChangeText={setSearchText} />
      <ChoiceGroup
        label="Category"
        choices={CATEGORY_CHOICES}
        columnCount={2}
        value={isSearching ? null : category}
        onChange={selectCategory}
      />
      {listedCauses.length > 0 ? (
        <ListGroup>{listedCauses.map(renderCause)}</ListGroup>
      ) : (
        <EmptyState
          icon="search-outline"
          title={isSearching ? "No cause matches" : "No causes in this category"}
          message="Choose the closest cause, and describe what you found in the notes."
        />
      )}
    </>
  );
}
