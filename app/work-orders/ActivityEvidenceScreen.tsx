import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { OutcomeLabel } from "@/components/activity/OutcomeLabel";
import { EvidenceViewer } from "@/components/evidence/EvidenceViewer";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, EmptyState, Text } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useTimeline } from "@/hooks/activity/useActivity";
import { useInspection } from "@/hooks/useInspection";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useNow } from "@/hooks/useNow";
import { hasErrorCode } from "@/services/api/apiError";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatDateTime } from "@/utils/formatDate";
import { formatCoordinates, MEDIA_TYPE_LABELS } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

/** Shows the photo or video of a timeline entry, also one that was refused or deleted. */
export function ActivityEvidenceScreen({
  route,
}: RootScreenProps<"ActivityEvidence">): ReactElement {
  const query = useInspection(route.params.workOrderId);
  if (!query.data) return <InspectionFallback title="Activity" query={query} />;
  return <EntryEvidence inspection={query.data} entryId={route.params.entryId} />;
}

interface EntryEvidenceProps {
  inspection: Inspection;
  entryId: string;
}

function EntryEvidence({ inspection, entryId }: EntryEvidenceProps): ReactElement {
  const { query, entries } = useTimeline(inspection);
  const entry = entries.find(({ id }) => id === entryId);
  const { error } = useMediaUri(entry?.evidence?.remotePath ?? null, "original");
  const nowMs = useNow();
  if (!entry?.evidence) return <InspectionFallback title="Activity" query={query} />;

  const { evidence } = entry;
  const sentence = `${entry.actorName} ${entry.action}`;
  const capture = `Taken ${formatDateTime(evidence.capturedAt, nowMs)}`;
  return (
    <SignedInScreen
      title={MEDIA_TYPE_LABELS[evidence.mediaType]}
      subtitle={`Activity of ${formatWorkOrderNumber(inspection.workOrder)}`}
      syncIndicator="chip"
      isScrollable={false}
      isFullWidth
      footer={
        <ActionBar>
          <OutcomeLabel outcome={entry.outcome} />
          <Text variant="label" weight="semibold" numberOfLines={3}>
            {sentence}
          </Text>
          <Text variant="footnote" color="textMuted">
            {joinDetails(capture, formatCoordinates(evidence))}
          </Text>
        </ActionBar>
      }
    >
      {hasErrorCode(error, "forbidden") ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={`Only a manager can open this ${evidence.mediaType}`}
          message="It was deleted or not applied, so it is not part of the order."
        />
      ) : (
        <EvidenceViewer evidence={evidence} description={sentence} />
      )}
    </SignedInScreen>
  );
}
