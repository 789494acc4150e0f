import { format } from "date-fns";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { useColors } from "@/components/ui";
import { FONT_FAMILIES, RADII, SPACING } from "@/constants/theme";
import type { DateTimePickerProps } from "@/services/device/nativeViews";

const toInputValue = (date: Date): string => format(date, "yyyy-MM-dd'T'HH:mm");

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { value, minimumDate, onChange } = props;
  const colors = useColors();
  const colorScheme = useColorScheme();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={toInputValue(value)}
      min={minimumDate && toInputValue(minimumDate)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        height: 54,
        padding: `0 ${SPACING.lg}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.control,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: colorScheme === "dark" ? "dark" : "light",
        font: `16px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
