ALTER TABLE "purchase_bills" ADD COLUMN "opening" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "customer_links" ADD COLUMN "basket" jsonb;
--> statement-breakpoint
ALTER TABLE "standing_changes" ADD COLUMN "by_customer" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "standing_lines" ADD COLUMN "every_other_day_from" date;
--> statement-breakpoint
CREATE INDEX "invoices_by_total" ON "invoices" USING btree ("business_id","total","seq","status","issued_on","paid","credited");
--> statement-breakpoint
CREATE INDEX "orders_by_total" ON "orders" USING btree ("business_id","total","seq","status","created_at");
--> statement-breakpoint
CREATE INDEX "payments_by_amount" ON "payments" USING btree ("business_id","amount","seq","status","at");
