-- Devices learn of changes by revision and would never learn of a deleted row.
REVOKE DELETE ON organizations, change_counters, members, groups, root_causes, assets, work_orders,
  step_results, evidence FROM torquemark_app;
--> statement-breakpoint
REVOKE UPDATE, DELETE ON audit_events, template_versions FROM torquemark_app;
--> statement-breakpoint
-- Drizzle cannot declare these, which let one statement exchange two values.
ALTER TABLE assets
  DROP CONSTRAINT assets_serial_unique,
  DROP CONSTRAINT assets_qr_value_unique,
  ADD CONSTRAINT assets_serial_unique UNIQUE (org_id, normalized_serial) DEFERRABLE,
  ADD CONSTRAINT assets_qr_value_unique UNIQUE (org_id, qr_value) DEFERRABLE;
--> statement-breakpoint
-- Describes the caller's access to the transaction's organization. With `is_write`, it first locks
-- the change counter, so the membership cannot change before the transaction ends.
CREATE FUNCTION enter_organization(
  is_write boolean,
  OUT revision bigint,
  OUT denial text,
  OUT role text,
  OUT group_ids uuid[],
  OUT former_group_ids uuid[],
  OUT has_managed boolean
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_active boolean;
BEGIN
  IF is_write THEN
    SELECT counter.revision INTO revision FROM change_counters counter
    WHERE counter.org_id = (SELECT authorized_org_id()) FOR NO KEY UPDATE;
  ELSE
    SELECT counter.revision INTO revision FROM change_counters counter
    WHERE counter.org_id = (SELECT authorized_org_id());
  END IF;

  IF context_is_operator() THEN
    SELECT 'admin', '{}'::uuid[], '{}'::uuid[], true
    INTO role, group_ids, former_group_ids, has_managed;
    RETURN;
  END IF;

  SELECT member.active, member.role, member.group_ids, member.former_group_ids, member.has_managed
  INTO is_active, role, group_ids, former_group_ids, has_managed
  FROM members member WHERE member.org_id = context_org_id() AND member.uid = context_uid();

  IF revision IS NULL OR authorized_org_id() IS NULL THEN
    denial := CASE
      WHEN is_active IS NULL THEN 'not_member'
      WHEN NOT is_active THEN 'removed'
      ELSE 'totp_required'
    END;
  END IF;
END
$$;
--> statement-breakpoint
-- An organization's transaction cannot read `sessions`.
CREATE FUNCTION is_session_live(session_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM sessions WHERE id = session_id AND uid = context_uid());
END
$$;
--> statement-breakpoint
-- Stores the last revision that the transaction took. It runs as the owner, because the
-- transaction may have ended the caller's own access.
CREATE FUNCTION advance_revision(last_revision bigint) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE change_counters SET revision = greatest(revision, last_revision)
  WHERE org_id = context_org_id();
END
$$;
--> statement-breakpoint
-- Takes a revision from inside a trigger or another SECURITY DEFINER function.
CREATE FUNCTION next_revision(target_org_id uuid) RETURNS bigint LANGUAGE sql AS $$
  SELECT pg_notify(
    'torquemark_events', json_build_object('type', 'changed', 'orgId', target_org_id)::text
  );
  UPDATE change_counters SET revision = revision + 1 WHERE org_id = target_org_id
  RETURNING revision;
$$;
--> statement-breakpoint
CREATE FUNCTION work_order_org_id(work_order_id uuid) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
RETURN (
  SELECT org_id FROM work_orders JOIN members USING (org_id)
  WHERE work_orders.id = work_order_id AND members.uid = context_uid()
);
--> statement-breakpoint
-- Clients choose IDs, so a write can name one that a record of another organization has.
CREATE FUNCTION find_foreign_ids(ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id FROM assets WHERE id = ANY (ids) AND org_id <> context_org_id()
  UNION SELECT id FROM work_orders WHERE id = ANY (ids) AND org_id <> context_org_id()
  UNION SELECT id FROM evidence WHERE id = ANY (ids) AND org_id <> context_org_id();
$$;
--> statement-breakpoint
CREATE FUNCTION create_change_counter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_counters (org_id, revision) VALUES (NEW.id, NEW.revision);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER create_change_counter AFTER INSERT ON organizations
FOR EACH ROW EXECUTE FUNCTION create_change_counter();
--> statement-breakpoint
CREATE FUNCTION record_member_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.has_managed := NEW.role <> 'technician' OR coalesce(OLD.has_managed, false);
  NEW.former_group_ids := ARRAY(
    SELECT unnest(OLD.former_group_ids || OLD.group_ids) EXCEPT SELECT unnest(NEW.group_ids)
  );
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER record_member_history BEFORE INSERT OR UPDATE ON members
FOR EACH ROW EXECUTE FUNCTION record_member_history();
--> statement-breakpoint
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
--> statement-breakpoint
CREATE FUNCTION publish_user_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member_org_id uuid;
  member_revision bigint;
BEGIN
  -- Counters are locked in a fixed order, and before the member row, to avoid deadlocks.
  FOR member_org_id IN SELECT org_id FROM members WHERE uid = NEW.id AND active ORDER BY org_id LOOP
    member_revision := next_revision(member_org_id);
    UPDATE members SET display_name = NEW.display_name, revision = member_revision
    WHERE org_id = member_org_id AND uid = NEW.id;
  END LOOP;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER publish_user_change AFTER UPDATE ON users FOR EACH ROW
WHEN (OLD.display_name <> NEW.display_name OR OLD.totp_enrolled <> NEW.totp_enrolled)
EXECUTE FUNCTION publish_user_change();
