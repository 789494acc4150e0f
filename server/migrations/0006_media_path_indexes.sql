CREATE INDEX "assets_photo_path_index" ON "assets" USING btree ("photo_path") WHERE "assets"."photo_path" is not null;--> statement-breakpoint
CREATE INDEX "evidence_remote_path_index" ON "evidence" USING btree ("remote_path");--> statement-breakpoint
CREATE INDEX "evidence_poster_path_index" ON "evidence" USING btree ("poster_path") WHERE "evidence"."poster_path" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_report_path_index" ON "work_orders" USING btree ("report_path") WHERE "work_orders"."report_path" is not null;