-- Roles belong to the cluster, so another database may have created this one, or be creating it.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'torquemark_app') THEN
    CREATE ROLE torquemark_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END
$$;
--> statement-breakpoint
-- An owner that is not a superuser needs the membership in order to switch to the role.
DO $$
DECLARE
  owner_name text := current_user;
BEGIN
  SET LOCAL ROLE torquemark_app;
  EXECUTE format('SET LOCAL ROLE %I', owner_name);
EXCEPTION WHEN insufficient_privilege THEN
  BEGIN
    GRANT torquemark_app TO CURRENT_USER;
  EXCEPTION WHEN unique_violation THEN
    NULL;
  END;
END
$$;
--> statement-breakpoint
-- drizzle-kit writes no GRANT, so later tables and functions get their privileges from here.
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO torquemark_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO torquemark_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT EXECUTE ON FUNCTIONS TO torquemark_app;
--> statement-breakpoint
-- A setting reads NULL before its first use on a connection, and '' after a commit.
CREATE FUNCTION context_uid() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('torquemark.uid', true), '')::uuid;
--> statement-breakpoint
CREATE FUNCTION context_org_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('torquemark.org_id', true), '')::uuid;
--> statement-breakpoint
CREATE FUNCTION context_is_operator() RETURNS boolean LANGUAGE sql STABLE
RETURN coalesce(current_setting('torquemark.is_operator', true) = 'true', false);
--> statement-breakpoint
-- The user of an account transaction. NULL inside an organization's transaction, which therefore
-- sees nothing of the user's other organizations.
CREATE FUNCTION account_uid() RETURNS uuid LANGUAGE sql STABLE
RETURN CASE WHEN context_org_id() IS NULL THEN context_uid() END;
--> statement-breakpoint
-- The transaction's organization when its user may access it, otherwise NULL.
CREATE FUNCTION authorized_org_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF context_is_operator() THEN
    RETURN context_org_id();
  END IF;
  RETURN (
    SELECT members.org_id
    FROM members
    JOIN organizations ON organizations.id = members.org_id
    JOIN users ON users.id = members.uid
    WHERE members.org_id = context_org_id()
      AND members.uid = context_uid()
      AND members.active
      AND (users.totp_enrolled OR NOT organizations.require_totp)
  );
END
$$;
