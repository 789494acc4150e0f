-- A member who leaves a group may still send the work done offline on its active orders. Recording
-- that on each order gives them no access to the orders that the group gets later. It runs as the
-- owner, because the change may have ended the caller's own access.
CREATE FUNCTION keep_group_orders_writable() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE work_orders SET past_assignee_uids = past_assignee_uids || NEW.uid
  WHERE org_id = NEW.org_id AND status <> 'completed' AND past_group_ids && OLD.group_ids
    AND NEW.uid <> ALL (past_assignee_uids);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER keep_group_orders_writable AFTER UPDATE ON members FOR EACH ROW
WHEN (NOT NEW.group_ids @> OLD.group_ids)
EXECUTE FUNCTION keep_group_orders_writable();
