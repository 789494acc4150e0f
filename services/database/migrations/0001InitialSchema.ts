/**
 * An editable record has two JSON copies: `server_data` is the latest from the server, and
 * `local_data` exists while the phone holds changes that the server lacks. `data` is the copy to
 * show. Indexed columns are generated from `data`, so they cannot disagree with it.
 */
const EDITABLE_RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  revision INTEGER NOT NULL DEFAULT 0,
  server_data TEXT,
  local_data TEXT,
  data TEXT AS (coalesce(local_data, server_data))
`;

/** Adds `delta` to the count of a trigger's old or new row. Only listed orders are counted. */
function getCountUpdateSql(row: "OLD" | "NEW", delta: 1 | -1): string {
  return `
    INSERT INTO work_order_counts VALUES (${row}.org_id, ${row}.status,
      coalesce(${row}.assignee_uid, ''), coalesce(${row}.closed_by, ''), ${delta} * ${row}.is_listed)
    ON CONFLICT DO UPDATE SET order_count = order_count + excluded.order_count;`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE sync_states (
    org_id TEXT PRIMARY KEY,
    cursor TEXT,
    is_active_work_loaded INTEGER NOT NULL DEFAULT 0,
    download_percent INTEGER,
    pause_code TEXT,
    last_synced_at TEXT
  );

  CREATE TABLE organizations (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    org_id TEXT AS (data ->> 'orgId') STORED,
    uid TEXT AS (data ->> 'uid') STORED
  );
  CREATE INDEX members_by_uid ON members (org_id, uid);

  CREATE TABLE member_groups (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    org_id TEXT AS (data ->> 'orgId') STORED
  );

  CREATE TABLE root_causes (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    org_id TEXT AS (data ->> 'orgId') STORED
  );

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    org_id TEXT AS (data ->> 'orgId') STORED,
    -- 0 for a version that the server has not sent since it was restored from a backup.
    is_active INTEGER NOT NULL DEFAULT 1,
    template_id TEXT AS (data ->> 'id') STORED,
    version INTEGER AS (data ->> 'version') STORED,
    name TEXT AS (data ->> 'name') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX templates_by_version ON templates (template_id, version);

  CREATE TABLE assets (
    ${EDITABLE_RECORD_COLUMNS},
    org_id TEXT AS (data ->> 'orgId') STORED,
    kind TEXT AS (data ->> 'kind') STORED,
    qr_value TEXT AS (data ->> 'qrValue') STORED,
    normalized_serial TEXT AS (data ->> 'normalizedSerial') STORED,
    search_text TEXT AS (data ->> 'searchText') STORED
  );
  CREATE INDEX assets_by_qr_value ON assets (org_id, qr_value);
  CREATE INDEX assets_by_serial ON assets (org_id, normalized_serial);
  CREATE INDEX assets_by_search_text ON assets (org_id, search_text, kind);

  CREATE TABLE work_orders (
    ${EDITABLE_RECORD_COLUMNS},
    -- The server withdrew access. The order stays listed until its queue is empty.
    is_revoked INTEGER NOT NULL DEFAULT 0,
    is_listed INTEGER NOT NULL DEFAULT 1,
    -- Completed orders only: the results on the phone are the final ones.
    is_detail_loaded INTEGER NOT NULL DEFAULT 0,
    org_id TEXT AS (data ->> 'orgId') STORED,
    number INTEGER AS (data ->> 'number') STORED,
    asset_id TEXT AS (data ->> 'assetId') STORED,
    template_id TEXT AS (data ->> 'templateId') STORED,
    template_version INTEGER AS (data ->> 'templateVersion') STORED,
    assignee_uid TEXT AS (data ->> 'assigneeUid') STORED,
    group_id TEXT AS (data ->> 'groupId') STORED,
    status TEXT AS (data ->> 'status') STORED,
    priority TEXT AS (data ->> 'priority') STORED,
    failed INTEGER AS (data ->> 'failed') STORED,
    root_cause_id TEXT AS (data ->> 'rootCauseId') STORED,
    panel_rank INTEGER AS (data ->> 'panelRank') STORED,
    deadline TEXT AS (data ->> 'deadline') STORED,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    closed_at TEXT AS (data ->> 'closedAt') STORED,
    closed_by TEXT AS (data ->> 'closedBy') STORED
  );
  CREATE INDEX work_orders_by_asset ON work_orders (asset_id, closed_at);
  -- The trailing columns let the Panel filter, and Insights aggregate, without reading the rows.
  CREATE INDEX work_orders_by_status ON work_orders (org_id, is_listed, status, closed_at,
    assignee_uid, closed_by, group_id, priority, number, asset_id, root_cause_id, deadline, created_at);
  CREATE INDEX work_orders_by_rank ON work_orders (org_id, is_listed, status, panel_rank, deadline,
    number IS NULL, number, asset_id, assignee_uid, closed_by, group_id, priority);
  CREATE INDEX active_work_orders_by_rank
    ON work_orders (org_id, is_listed, panel_rank, deadline, number IS NULL, number)
    WHERE status <> 'completed';
  CREATE INDEX active_work_orders_by_creation
    ON work_orders (org_id, is_listed, created_at) WHERE status <> 'completed';
  CREATE INDEX work_orders_revoked ON work_orders (id) WHERE is_revoked = 1;

  -- The Panel's counts, kept by triggers so that reading them does not scan the orders.
  CREATE TABLE work_order_counts (
    org_id TEXT NOT NULL,
    status TEXT NOT NULL,
    assignee_uid TEXT NOT NULL,
    closed_by TEXT NOT NULL,
    order_count INTEGER NOT NULL,
    PRIMARY KEY (org_id, status, assignee_uid, closed_by)
  ) WITHOUT ROWID;
  CREATE TRIGGER work_orders_after_insert AFTER INSERT ON work_orders
    BEGIN ${getCountUpdateSql("NEW", 1)} END;
  CREATE TRIGGER work_orders_after_update AFTER UPDATE ON work_orders
    BEGIN ${getCountUpdateSql("OLD", -1)} ${getCountUpdateSql("NEW", 1)} END;
  CREATE TRIGGER work_orders_after_delete AFTER DELETE ON work_orders
    BEGIN ${getCountUpdateSql("OLD", -1)} END;

  CREATE TABLE step_results (
    ${EDITABLE_RECORD_COLUMNS},
    -- Taken from the ID, which spares parsing the values on each write.
    wo_id TEXT AS (substr(id, 1, instr(id, '/') - 1)) STORED
  );
  CREATE INDEX step_results_by_work_order ON step_results (wo_id);

  CREATE TABLE evidence (
    ${EDITABLE_RECORD_COLUMNS},
    wo_id TEXT AS (data ->> 'woId') STORED
  );
  CREATE INDEX evidence_by_work_order ON evidence (wo_id);

  -- The text of a field as it was typed, which may be rejected or half-typed.
  CREATE TABLE typed_inputs (
    wo_id TEXT NOT NULL,
    step_id TEXT NOT NULL,
    field_id TEXT NOT NULL,
    text TEXT NOT NULL,
    is_rejected INTEGER NOT NULL,
    PRIMARY KEY (wo_id, step_id, field_id)
  ) WITHOUT ROWID;
  CREATE INDEX rejected_inputs ON typed_inputs (wo_id, is_rejected, text) WHERE is_rejected = 1;

  CREATE TABLE signatures (
    wo_id TEXT NOT NULL,
    role TEXT NOT NULL,
    data TEXT NOT NULL,
    signed_content TEXT,
    PRIMARY KEY (wo_id, role)
  );

  -- A close that the server has not accepted, with the results that its report shows.
  CREATE TABLE close_attempts (
    wo_id TEXT PRIMARY KEY,
    content TEXT NOT NULL,
    was_pdf_shared INTEGER NOT NULL DEFAULT 0,
    refusal_message TEXT
  );

  -- The audit events of an order, as they were last downloaded.
  CREATE TABLE activity_logs (
    wo_id TEXT PRIMARY KEY,
    downloaded_at TEXT NOT NULL,
    events TEXT NOT NULL
  );

  CREATE TABLE queue_items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    org_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    action TEXT NOT NULL,
    wo_id TEXT,
    subject TEXT NOT NULL,
    idempotency_key TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'local',
    was_sent INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    is_refused INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    last_error TEXT,
    existing_asset_id TEXT,
    created_at TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE UNIQUE INDEX queue_items_by_entity ON queue_items (entity_id, entity, action);
  CREATE INDEX queue_items_by_work_order ON queue_items (wo_id, action);
  CREATE INDEX queue_items_by_organization ON queue_items (org_id);
  CREATE INDEX queue_items_in_flight ON queue_items (id) WHERE state = 'syncing';

  -- An item is not sent while an item for one of its prerequisites is in the queue. A prerequisite
  -- is a media path, or the ID of an asset or a work order that has yet to be created.
  CREATE TABLE queue_prerequisites (
    item_id INTEGER NOT NULL REFERENCES queue_items (id) ON DELETE CASCADE,
    entity_id TEXT NOT NULL,
    PRIMARY KEY (item_id, entity_id)
  ) WITHOUT ROWID;
  CREATE INDEX queue_prerequisites_by_entity ON queue_prerequisites (entity_id);

  -- Recently synced items, kept only to be shown.
  CREATE TABLE synced_items (
    id INTEGER PRIMARY KEY,
    org_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    action TEXT NOT NULL,
    wo_id TEXT,
    subject TEXT NOT NULL,
    synced_at TEXT NOT NULL
  );
`;
