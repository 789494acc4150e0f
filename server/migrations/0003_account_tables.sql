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
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_unique";--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_tokens" ADD CONSTRAINT "one_time_tokens_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_users_id_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_tokens_uid_index" ON "one_time_tokens" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_created_at_index" ON "refresh_tokens" USING btree ("session_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "invitations_org_id_email_index" ON "invitations" USING btree ("org_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_sign_in_email_unique" ON "users" USING btree ("email") WHERE "users"."password_hash" is not null;--> statement-breakpoint
CREATE POLICY "account_access" ON "users" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id() is null or context_is_operator()));--> statement-breakpoint
CREATE POLICY "organization_members" ON "users" AS PERMISSIVE FOR SELECT TO "torquemark_app" USING ("users"."id" in (select uid from members));--> statement-breakpoint
CREATE POLICY "account_access" ON "authenticators" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "identities" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "one_time_tokens" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "rate_limits" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "refresh_tokens" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "account_access" ON "sessions" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ((select context_org_id()) is null);--> statement-breakpoint
CREATE POLICY "organization_isolation" ON "invitations" AS PERMISSIVE FOR ALL TO "torquemark_app" USING ("invitations"."org_id" = (select authorized_org_id()));