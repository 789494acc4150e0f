import type { ReactElement } from "react";

import { IconHolder, ListGroup, ListRow } from "@/components/ui";
import type { RootCause } from "@/services/api/types";
import { formatCause } from "@/utils/formatInspection";

import { STEP_MARKER_SIZE } from "./StepList";

interface ClosingRowsProps {
  rootCause: RootCause | null;
  onOpenDiagnosis: () => void;
  onOpenReport: () => void;
}

/** What follows the last step. */
export function ClosingRows({
  rootCause,
  onOpenDiagnosis,
  onOpenReport,
}: ClosingRowsProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Diagnosis"
        subtitle={rootCause ? formatCause(rootCause) : "A root cause is required to close"}
        leading={
          <IconHolder
            icon={rootCause ? "checkmark" : "search"}
            tone={rootCause ? "success" : "primary"}
            isSolid
            size={STEP_MARKER_SIZE}
          />
        }
        isHighlighted={rootCause === null}
        onPress={onOpenDiagnosis}
      />
      <ListRow
        title="Close & report"
        subtitle="Review, sign and build the PDF"
        leading={
          <IconHolder icon="document-text" isSolid={rootCause !== null} size={STEP_MARKER_SIZE} />
        }
        isHighlighted={rootCause !== null}
        onPress={onOpenReport}
      />
    </ListGroup>
  );
}
