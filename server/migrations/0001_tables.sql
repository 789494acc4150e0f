CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"normalized_serial" text NOT NULL,
	"qr_value" text NOT NULL,
	"photo_path" text,
	"name" text,
	"location" text,
	"customer_name" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "assets_org_id_id_unique" UNIQUE("org_id","id"),
	CONSTRAINT "assets_serial_unique" UNIQUE("org_id","normalized_serial"),
	CONSTRAINT "assets_qr_value_unique" UNIQUE("org_id","qr_value")
);
--> statement-breakpoint
ALTER TABLE "assets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"wo_id" uuid,
	"entity" text NOT NULL,
	"entity_id" text NOT NULL,
	"outcome" text NOT NULL,
	"actor_uid" uuid NOT NULL,
	"device_time" timestamp(3) with time zone NOT NULL,
	"server_time" timestamp(3) with time zone NOT NULL,
	"old_values" json,
	"new_values" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"org_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"key" text NOT NULL,
	"target" text NOT NULL,
	"result" json NOT NULL,
	"step_values" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_key_uid_org_id_pk" PRIMARY KEY("key","uid","org_id")
);
--> statement-breakpoint
ALTER TABLE "idempotency_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "root_causes" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"code" text NOT NULL,
	"label" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "root_causes_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "root_causes_code_unique" UNIQUE("org_id","code")
);
--> statement-breakpoint
ALTER TABLE "root_causes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "template_versions" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"steps" json NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "template_versions_org_id_id_version_pk" PRIMARY KEY("org_id","id","version")
);
--> statement-breakpoint
ALTER TABLE "template_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "authenticators" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text,
	"encrypted_pending_secret" text,
	"last_used_step" integer DEFAULT 0 NOT NULL,
	"recovery_code_hashes" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "authenticators" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"uid" uuid NOT NULL,
	"encrypted_refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject"),
	CONSTRAINT "identities_uid_provider_unique" UNIQUE("uid","provider")
);
--> statement-breakpoint
ALTER TABLE "identities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "one_time_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"current_token_hash" text NOT NULL,
	"previous_token_hash" text,
	"refreshed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"group_ids" uuid[] NOT NULL,
	"secret_hash" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"invited_by" uuid NOT NULL,
	"accepted_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"org_id" uuid NOT NULL,
	"path" text NOT NULL,
	"sha256" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_size" bigint NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_org_id_path_pk" PRIMARY KEY("org_id","path")
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "change_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "change_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "groups" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "groups_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "groups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"org_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"role" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"display_name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"former_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"has_managed" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "members_org_id_uid_pk" PRIMARY KEY("org_id","uid")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"require_totp" boolean DEFAULT false NOT NULL,
	"logo_path" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organizations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "evidence" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"wo_id" uuid NOT NULL,
	"step_id" text NOT NULL,
	"slot_id" text NOT NULL,
	"asset_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"remote_path" text NOT NULL,
	"sha256" text NOT NULL,
	"poster_path" text,
	"width" integer,
	"height" integer,
	"duration_ms" integer,
	"marks" json DEFAULT '[]'::json NOT NULL,
	"captured_at" timestamp(3) with time zone NOT NULL,
	"captured_by" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"deleted_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "evidence" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "step_results" (
	"org_id" uuid NOT NULL,
	"wo_id" uuid NOT NULL,
	"step_id" text NOT NULL,
	"values" json NOT NULL,
	"complete" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "step_results_wo_id_step_id_pk" PRIMARY KEY("wo_id","step_id")
);
--> statement-breakpoint
ALTER TABLE "step_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"totp_enrolled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"asset_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"assignee_uid" uuid,
	"group_id" uuid,
	"priority" text NOT NULL,
	"deadline" timestamp(3) with time zone NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"flagged" boolean DEFAULT false NOT NULL,
	"failed" boolean DEFAULT false NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"progress" integer DEFAULT 0 NOT NULL,
	"root_cause_id" uuid,
	"diagnosis_notes" text DEFAULT '' NOT NULL,
	"report_path" text,
	"report_digest" text,
	"share_token" text,
	"share_revoked" boolean DEFAULT false NOT NULL,
	"recurrence" json,
	"follow_up_of_id" uuid,
	"readings" json DEFAULT '[]'::json NOT NULL,
	"signatures" json DEFAULT '[]'::json NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"started_at" timestamp(3) with time zone,
	"closed_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"close_received_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" json DEFAULT '{}'::json NOT NULL,
	"is_claimed" boolean DEFAULT false NOT NULL,
	"past_assignee_uids" uuid[] DEFAULT '{}' NOT NULL,
	"past_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"assignment_revision" bigint NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "work_orders_org_id_id_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "work_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "root_causes" ADD CONSTRAINT "root_causes_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_tokens" ADD CONSTRAINT "one_time_tokens_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_counters" ADD CONSTRAINT "change_counters_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_work_order_fk" FOREIGN KEY ("org_id","wo_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_media_fk" FOREIGN KEY ("org_id","remote_path") REFERENCES "public"."media"("org_id","path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_results" ADD CONSTRAINT "step_results_work_order_fk" FOREIGN KEY ("org_id","wo_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_asset_fk" FOREIGN KEY ("org_id","asset_id") REFERENCES "public"."assets"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_template_fk" FOREIGN KEY ("org_id","template_id","template_version") REFERENCES "public"."template_versions"("org_id","id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_assignee_fk" FOREIGN KEY ("org_id","assignee_uid") REFERENCES "public"."members"("org_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_group_fk" FOREIGN KEY ("org_id","group_id") REFERENCES "public"."groups"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_root_cause_fk" FOREIGN KEY ("org_id","root_cause_id") REFERENCES "public"."root_causes"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_follow_up_fk" FOREIGN KEY ("org_id","follow_up_of_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assets_org_id_revision_index" ON "assets" USING btree ("org_id","revision") WHERE "assets"."revision" is not null;--> statement-breakpoint
CREATE INDEX "assets_photo_path_index" ON "assets" USING btree ("photo_path") WHERE "assets"."photo_path" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_wo_id_index" ON "audit_events" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "root_causes_org_id_revision_index" ON "root_causes" USING btree ("org_id","revision");--> statement-breakpoint
CREATE INDEX "template_versions_org_id_revision_index" ON "template_versions" USING btree ("org_id","revision");--> statement-breakpoint
CREATE INDEX "one_time_tokens_uid_index" ON "one_time_tokens" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_created_at_index" ON "refresh_tokens" USING btree ("session_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "invitations_org_id_email_index" ON "invitations" USING btree ("org_id","email");--> statement-breakpoint
CREATE INDEX "groups_org_id_revision_index" ON "groups" USING btree ("org_id","revision");--> statement-breakpoint
CREATE INDEX "members_uid_index" ON "members" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "members_org_id_revision_index" ON "members" USING btree ("org_id","revision");--> statement-breakpoint
CREATE INDEX "evidence_wo_id_index" ON "evidence" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "evidence_remote_path_index" ON "evidence" USING btree ("remote_path");--> statement-breakpoint
CREATE INDEX "evidence_poster_path_index" ON "evidence" USING btree ("poster_path") WHERE "evidence"."poster_path" is not null;--> statement-breakpoint
CREATE INDEX "evidence_org_id_revision_index" ON "evidence" USING btree ("org_id","revision") WHERE "evidence"."revision" is not null;--> statement-breakpoint
CREATE INDEX "step_results_org_id_revision_index" ON "step_results" USING btree ("org_id","revision") WHERE "step_results"."revision" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_sign_in_email_unique" ON "users" USING btree ("email") WHERE "users"."password_hash" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_org_id_number_index" ON "work_orders" USING btree ("org_id","number") WHERE "work_orders"."number" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_share_token_index" ON "work_orders" USING btree ("share_token") WHERE "work_orders"."share_token" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_org_id_revision_index" ON "work_orders" USING btree ("org_id","revision") WHERE "work_orders"."revision" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_report_path_index" ON "work_orders" USING btree ("report_path") WHERE "work_orders"."report_path" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_org_id_assignment_revision_index" ON "work_orders" USING btree ("org_id","assignment_revision") WHERE "work_orders"."assignment_revision" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_template_id_template_version_index" ON "work_orders" USING btree ("template_id","template_version");--> statement-breakpoint
CREATE INDEX "work_orders_active_index" ON "work_orders" USING btree ("org_id","id") WHERE "work_orders"."status" <> 'completed';--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "assets" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("assets"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "audit_events" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("audit_events"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "idempotency_records" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("idempotency_records"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "root_causes" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("root_causes"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "template_versions" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("template_versions"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "account_access" ON "authenticators" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "identities" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "one_time_tokens" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "rate_limits" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "refresh_tokens" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "sessions" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "invitations" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("invitations"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "media" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("media"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "change_counters" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("change_counters"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "groups" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("groups"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "members" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("members"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "own_memberships" ON "members" AS PERMISSIVE FOR SELECT TO "torquemark_app" USING ("members"."uid" = (select account_uid()) and "members"."active");--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "organizations" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("organizations"."id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "own_organizations" ON "organizations" AS PERMISSIVE FOR SELECT TO "torquemark_app" USING ("organizations"."id" in (select org_id from members where uid = (select account_uid())));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "evidence" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("evidence"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "step_results" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("step_results"."org_id" = (select authorized_org_id()));--> statement-breakpoint
CREATE POLICY "account_access" ON "users" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id() is null or context_is_operator()));--> statement-breakpoint
CREATE POLICY "organization_members" ON "users" AS PERMISSIVE FOR SELECT TO "torquemark_app" USING ("users"."id" in (select uid from members));--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "work_orders" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("work_orders"."org_id" = (select authorized_org_id()));