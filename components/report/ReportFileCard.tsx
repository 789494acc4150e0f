import type { ReactElement } from "react";

import { IconHolder, ListGroup, ListRow, SyncBadge } from "@/components/ui";
import { SYNC_STATE_APPEARANCE } from "@/constants/labels";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { SyncState } from "@/services/database/queueItems";
import { formatByteSize } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

interface ReportFileCardProps {
  fileName: string;
  /** Null while the PDF is not on the phone. */
  byteSize: number | null;
  syncState: SyncState;
  onOpen: () => Promise<unknown>;
}

export function ReportFileCard({
  fileName,
  byteSize,
  syncState,
  onOpen,
}: ReportFileCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const action =
    byteSize === null ? "Tap to download" : `${formatByteSize(byteSize)} · tap to open`;
  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={joinDetails(action, isLargeText && SYNC_STATE_APPEARANCE[syncState].label)}
        leading={<IconHolder icon="document-text-outline" />}
        trailing={isLargeText ? null : <SyncBadge state={syncState} />}
        onPress={onOpen}
      />
    </ListGroup>
  );
}
