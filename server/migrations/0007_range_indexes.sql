ALTER TABLE "work_orders" DROP CONSTRAINT "work_orders_number_unique";--> statement-breakpoint
DROP INDEX "work_orders_org_id_template_id_template_version_index";--> statement-breakpoint
DROP INDEX "assets_org_id_revision_index";--> statement-breakpoint
DROP INDEX "evidence_org_id_revision_index";--> statement-breakpoint
DROP INDEX "step_results_org_id_revision_index";--> statement-breakpoint
DROP INDEX "work_orders_org_id_revision_index";--> statement-breakpoint
DROP INDEX "work_orders_org_id_assignment_revision_index";--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_org_id_number_index" ON "work_orders" USING btree ("org_id","number") WHERE "work_orders"."number" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_template_id_template_version_index" ON "work_orders" USING btree ("template_id","template_version");--> statement-breakpoint
CREATE INDEX "assets_org_id_revision_index" ON "assets" USING btree ("org_id","revision") WHERE "assets"."revision" is not null;--> statement-breakpoint
CREATE INDEX "evidence_org_id_revision_index" ON "evidence" USING btree ("org_id","revision") WHERE "evidence"."revision" is not null;--> statement-breakpoint
CREATE INDEX "step_results_org_id_revision_index" ON "step_results" USING btree ("org_id","revision") WHERE "step_results"."revision" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_org_id_revision_index" ON "work_orders" USING btree ("org_id","revision") WHERE "work_orders"."revision" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_org_id_assignment_revision_index" ON "work_orders" USING btree ("org_id","assignment_revision") WHERE "work_orders"."assignment_revision" is not null;