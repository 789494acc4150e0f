import type { ReactElement } from "react";

import { IconHolder, ListGroup, ListRow } from "@/components/ui";
import { STEP_MARKER_SIZE } from "@/components/work-orders/StepList";

export function ActivityLink({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Activity"
        subtitle="Who did what, and when"
        leading={<IconHolder icon="time-outline" size={STEP_MARKER_SIZE} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
