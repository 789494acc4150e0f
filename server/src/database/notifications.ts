import { escapeLiteral } from "pg";

/** The `next_revision` SQL function notifies on this channel too. */
export const NOTIFICATION_CHANNEL = "torquemark_events";

export type OrganizationNotification =
  | { type: "changed"; orgId: string }
  | {
      type: "assigned";
      orgId: string;
      workOrderId: string;
      assigneeUid: string | null;
      groupId: string | null;
      actorUid: string;
    };

export function buildNotifySql(notification: OrganizationNotification): string {
  return `notify ${NOTIFICATION_CHANNEL}, ${escapeLiteral(JSON.stringify(notification))}`;
}
