-- The holder of an invitation's secret is not a member yet, so the policies show them nothing.
CREATE FUNCTION find_invitation(invitation_id uuid, invitation_secret_hash text)
RETURNS TABLE (org_id uuid, org_name text, email text, role text, status text, expires_at timestamptz)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT invitations.org_id, organizations.name, invitations.email, invitations.role,
    invitations.status, invitations.expires_at
  FROM invitations JOIN organizations ON organizations.id = invitations.org_id
  WHERE invitations.id = invitation_id AND invitations.secret_hash = invitation_secret_hash;
$$;
--> statement-breakpoint
-- Makes the transaction's user a member. Returns false when the invitation is no longer pending.
CREATE FUNCTION accept_invitation(
  invitation_id uuid, invitation_secret_hash text, accepted_at timestamptz
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  invitation invitations;
  member_revision bigint;
BEGIN
  -- The counter is locked before the invitation, in the same order as a revocation locks them.
  SELECT next_revision(org_id) INTO member_revision
  FROM find_invitation(invitation_id, invitation_secret_hash);

  UPDATE invitations SET status = 'accepted', accepted_by = account_uid()
  WHERE id = invitation_id AND secret_hash = invitation_secret_hash
    AND status = 'pending' AND expires_at > accepted_at
  RETURNING * INTO invitation;
  IF NOT FOUND THEN
    RETURN false;
  END IF;

  INSERT INTO members (org_id, uid, role, group_ids, display_name, revision)
  VALUES (
    invitation.org_id,
    account_uid(),
    invitation.role,
    ARRAY(
      SELECT id FROM groups
      WHERE org_id = invitation.org_id AND id = ANY (invitation.group_ids) AND active
    ),
    (SELECT display_name FROM users WHERE id = account_uid()),
    member_revision
  )
  ON CONFLICT (org_id, uid) DO UPDATE SET
    role = excluded.role, group_ids = excluded.group_ids, display_name = excluded.display_name,
    revision = excluded.revision, active = true;
  RETURN true;
END
$$;
--> statement-breakpoint
-- Ends every membership of the transaction's user. Returns the names of the organizations that
-- this leaves with members but no admin, so that the caller can roll back.
CREATE FUNCTION leave_organizations() RETURNS SETOF text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member_org_id uuid;
  member_revision bigint;
  member_role text;
BEGIN
  FOR member_org_id IN
    SELECT org_id FROM members WHERE uid = account_uid() AND active ORDER BY org_id
  LOOP
    member_revision := next_revision(member_org_id);
    UPDATE members SET active = false, group_ids = '{}', revision = member_revision
    WHERE org_id = member_org_id AND uid = account_uid()
    RETURNING role INTO member_role;

    IF member_role = 'admin'
      AND (SELECT bool_and(role <> 'admin') FROM members WHERE org_id = member_org_id AND active)
    THEN
      RETURN NEXT (SELECT name FROM organizations WHERE id = member_org_id);
    END IF;
  END LOOP;
END
$$;
--> statement-breakpoint
-- Removes a member's second factor and ends their sign-ins. The factor also protects the user's
-- other organizations, so when there are any, only the operator may; otherwise it returns false.
CREATE FUNCTION reset_member_totp(member_uid uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM users WHERE id = member_uid FOR NO KEY UPDATE;
  IF NOT EXISTS (
    SELECT FROM members WHERE org_id = authorized_org_id() AND uid = member_uid AND active
  ) THEN
    RAISE insufficient_privilege USING MESSAGE = format('member_uid %s is not a member', member_uid);
  END IF;
  IF NOT context_is_operator() AND EXISTS (
    SELECT FROM members WHERE org_id <> context_org_id() AND uid = member_uid AND active
  ) THEN
    RETURN false;
  END IF;

  DELETE FROM authenticators WHERE uid = member_uid;
  DELETE FROM one_time_tokens WHERE uid = member_uid;
  DELETE FROM sessions WHERE uid = member_uid;
  UPDATE users SET totp_enrolled = false WHERE id = member_uid;
  RETURN true;
END
$$;
