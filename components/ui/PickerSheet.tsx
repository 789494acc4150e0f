import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { BottomSheet, type SheetProps } from "./BottomSheet";
import { EmptyState } from "./EmptyState";
import { Divider, ListRow } from "./ListRow";
import { SearchField } from "./SearchField";

/** Up to this many options fit on a small phone, so they need no search. */
const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> extends SheetProps {
  options: readonly PickerOption<Value>[];
  selectedValue: Value | null | undefined;
  /** The sheet calls `onClose` afterward. */
  onSelect: (value: Value) => void;
  searchPlaceholder?: string;
  /** Pass it when the caller searches, in the database for example. `options` are then not filtered. */
  search?: { text: string; onChangeText: (text: string) => void };
  onEndReached?: () => void;
  isLoading?: boolean;
  /** Shown when there are no options at all. */
  emptyMessage?: string;
}

function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  searchText: string,
): PickerOption<Value>[] {
  const term = searchText.trim().toLowerCase();
  return options.filter(({ label, description = "" }) =>
    `${label} ${description}`.toLowerCase().includes(term),
  );
}

export function PickerSheet<Value>({
  isVisible,
  title,
  onClose,
  options,
  selectedValue,
  onSelect,
  searchPlaceholder = "Search",
  search,
  onEndReached,
  isLoading = false,
  emptyMessage = "There is nothing to choose from yet.",
}: PickerSheetProps<Value>): ReactElement {
  const [localSearchText, setLocalSearchText] = useState("");
  const { text, onChangeText } = search ?? {
    text: localSearchText,
    onChangeText: setLocalSearchText,
  };
  const isSearchable = search !== undefined || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function closeSheet(): void {
    onChangeText("");
    onClose();
  }

  function renderOption(option: PickerOption<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isChecked={option.value === selectedValue}
        onPress={() => {
          onSelect(option.value);
          closeSheet();
        }}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={text ? "No match" : "Nothing here"}
      message={text ? "Check the spelling, or try fewer words." : emptyMessage}
    />
  );

  if (!isSearchable) {
    return (
      <BottomSheet isVisible={isVisible} title={title} onClose={closeSheet} layout="rows">
        {options.length === 0 ? emptyState : options.map(renderOption)}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={closeSheet} layout="list">
      <View style={styles.search}>
        <SearchField placeholder={searchPlaceholder} value={text} onChangeText={onChangeText} />
      </View>
      <FlatList
        data={search ? options : filterOptions(options, text)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={isLoading ? null : emptyState}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
