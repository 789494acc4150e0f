ALTER TABLE "change_counters" ADD COLUMN "epoch" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
-- An organization's transaction cannot read `sessions`.
CREATE FUNCTION is_session_live(session_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM sessions WHERE id = session_id AND uid = context_uid());
END
$$;
