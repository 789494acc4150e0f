import type { ReactElement } from "react";

import { IconHolder, ListGroup, ListRow, SyncBadge } from "@/components/ui";
import type { SyncState } from "@/services/database/queueItems";
import { formatByteSize } from "@/utils/formatNumber";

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
  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={
          byteSize === null ? "Tap to download" : `${formatByteSize(byteSize)} · tap to open`
        }
        leading={<IconHolder icon="document-text-outline" />}
        trailing={<SyncBadge state={syncState} />}
        onPress={onOpen}
      />
    </ListGroup>
  );
}
