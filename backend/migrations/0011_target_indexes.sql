DROP INDEX "invoices_by_day";--> statement-breakpoint
DROP INDEX "orders_by_time";--> statement-breakpoint
CREATE INDEX "invoices_by_day" ON "invoices" USING btree ("business_id","issued_on","order_id","status","subtotal");--> statement-breakpoint
CREATE INDEX "orders_by_time" ON "orders" USING btree ("business_id","created_at","id","source","created_by");