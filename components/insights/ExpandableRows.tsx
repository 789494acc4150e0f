import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Divider } from "@/components/ui";
import { SPACING } from "@/constants/theme";

const COLLAPSED_ROW_COUNT = 5;

/** Shows the first rows with dividers, and the others on request. Each row needs a key. */
export function ExpandableRows({ children: rows }: { children: ReactElement[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT;

  return (
    <>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row) => (
        <Fragment key={row.key}>
          <Divider />
          {row}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <Button
            variant="text"
            label={isExpanded ? "Show fewer" : `Show ${hiddenCount} more`}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginBottom: -SPACING.md },
});
