import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { SelectField, useColors } from "@/components/ui";
import { SPACING } from "@/constants/theme";
import type { DateTimePickerProps } from "@/services/device/nativeViews";
import { formatTime } from "@/utils/formatDate";

export function SystemDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === "ios" ? <InlineCalendar {...props} /> : <DialogFields {...props} />;
}

function InlineCalendar({ value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="datetime"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.primaryText}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline control. It has one dialog for the date and another for the time. */
function DialogFields({ value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const openDialog = (mode: "date" | "time"): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <View style={styles.fields}>
      <SelectField
        label="Date"
        icon="calendar-outline"
        value={value.toLocaleDateString(undefined, { dateStyle: "medium" })}
        placeholder="Choose a date"
        onPress={() => openDialog("date")}
      />
      <SelectField
        label="Time"
        icon="time-outline"
        value={formatTime(value)}
        placeholder="Choose a time"
        onPress={() => openDialog("time")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
