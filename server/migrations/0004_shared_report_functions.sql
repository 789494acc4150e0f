-- A visitor with a share link has no membership. These functions are all that a token gives
-- access to, and each returns NULL for a token that is unknown or revoked.
CREATE FUNCTION find_shared_pdf(token text) RETURNS json
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT json_build_object('path', report_path, 'number', number)
  FROM work_orders WHERE share_token = token;
$$;
--> statement-breakpoint
CREATE FUNCTION find_shared_media_path(token text, file_name text) RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT requested.path
  FROM work_orders
  JOIN organizations ON organizations.id = work_orders.org_id
  CROSS JOIN LATERAL (SELECT work_orders.org_id || '/' || file_name AS path) requested
  WHERE work_orders.share_token = token
    AND (
      requested.path = organizations.logo_path
      OR EXISTS (
        SELECT FROM evidence
        WHERE evidence.wo_id = work_orders.id
          AND evidence.deleted_at IS NULL
          AND requested.path IN (evidence.remote_path, evidence.poster_path)
      )
    );
$$;
--> statement-breakpoint
CREATE FUNCTION find_shared_report(token text) RETURNS json
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT json_build_object(
    'number', work_orders.number,
    'flagged', work_orders.flagged,
    'diagnosisNotes', work_orders.diagnosis_notes,
    'closedAt', work_orders.closed_at,
    'receivedAt', work_orders.close_received_at,
    'technicianName', (
      SELECT display_name FROM members
      WHERE org_id = work_orders.org_id AND uid = work_orders.closed_by
    ),
    'pdf', (
      SELECT json_build_object('sha256', sha256, 'byteSize', byte_size)
      FROM media WHERE org_id = work_orders.org_id AND path = work_orders.report_path
    ),
    'organization', (
      SELECT json_build_object('name', name, 'logoPath', logo_path)
      FROM organizations WHERE id = work_orders.org_id
    ),
    'asset', (
      SELECT json_build_object(
        'brand', brand, 'model', model, 'serial', serial,
        'location', location, 'customerName', customer_name
      )
      FROM assets WHERE id = work_orders.asset_id
    ),
    'checklist', (
      SELECT json_build_object('name', name, 'version', version, 'steps', steps)
      FROM template_versions
      WHERE org_id = work_orders.org_id
        AND id = work_orders.template_id
        AND version = work_orders.template_version
    ),
    'rootCause', (
      SELECT json_build_object('category', category, 'code', code, 'label', label)
      FROM root_causes WHERE org_id = work_orders.org_id AND id = work_orders.root_cause_id
    ),
    'stepResults', (
      SELECT coalesce(json_agg(json_build_object('stepId', step_id, 'values', "values")), '[]')
      FROM step_results WHERE wo_id = work_orders.id
    ),
    'evidence', (
      SELECT coalesce(json_agg(json_build_object(
        'stepId', step_id, 'slotId', slot_id, 'mediaType', media_type,
        'remotePath', remote_path, 'sha256', sha256, 'posterPath', poster_path,
        'width', width, 'height', height, 'durationMs', duration_ms, 'marks', marks,
        'capturedAt', captured_at, 'lat', lat, 'lng', lng
      ) ORDER BY captured_at, id), '[]')
      FROM evidence WHERE wo_id = work_orders.id AND deleted_at IS NULL
    )
  )
  FROM work_orders WHERE work_orders.share_token = token;
$$;
