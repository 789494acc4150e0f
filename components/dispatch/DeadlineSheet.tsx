import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BottomSheet, Button, FilterChip, Text } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useNow } from "@/hooks/useNow";
import { listDeadlinePresets } from "@/services/dispatch/deadlines";
import { formatDateTime, isOverdue } from "@/utils/formatDate";

interface DeadlineSheetProps {
  deadline: string;
  onSelect: (deadline: string) => void;
  onClose: () => void;
}

export function DeadlineSheet({ deadline, onSelect, onClose }: DeadlineSheetProps): ReactElement {
  const { DateTimePicker } = useRuntime().device.views;
  const nowMs = useNow();
  const [date, setDate] = useState(() => new Date(deadline));
  const isPast = isOverdue(date, nowMs);

  function confirmDeadline(): void {
    onSelect(date.toISOString());
    onClose();
  }

  const footer = (
    <>
      <Text variant="footnote" color="textMuted" align="center" aria-live="polite">
        {isPast ? "Choose a time in the future." : `Due ${formatDateTime(date, nowMs)}`}
      </Text>
      <Button label="Set deadline" isDisabled={isPast} onPress={confirmDeadline} />
    </>
  );

  return (
    <BottomSheet isVisible title="Deadline" footer={footer} onClose={onClose}>
      <View style={styles.presets}>
        {listDeadlinePresets(nowMs).map((preset) => (
          <FilterChip
            key={preset.label}
            label={preset.label}
            isSelected={preset.deadline.getTime() === date.getTime()}
            onPress={() => setDate(preset.deadline)}
          />
        ))}
      </View>
      <DateTimePicker value={date} minimumDate={new Date(nowMs)} onChange={setDate} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
