DROP INDEX "cash_collections_by_payment";--> statement-breakpoint
DROP INDEX "deliveries_by_customer";--> statement-breakpoint
DROP INDEX "invoices_newest";--> statement-breakpoint
DROP INDEX "invoices_unpaid";--> statement-breakpoint
DROP INDEX "orders_newest";--> statement-breakpoint
DROP INDEX "orders_by_customer";--> statement-breakpoint
DROP INDEX "payments_by_decision";--> statement-breakpoint
CREATE INDEX "customers_by_group" ON "customers" USING btree ("business_id","group_id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "customers_by_price_list" ON "customers" USING btree ("business_id","price_list_id") WHERE price_list_id is not null;--> statement-breakpoint
CREATE INDEX "invoice_lines_free" ON "invoice_lines" USING btree ("business_id","issued_on") WHERE earned_by is not null;--> statement-breakpoint
CREATE INDEX "orders_open_by_customer" ON "orders" USING btree ("business_id","customer_id","seq") WHERE orders.status in ('draft', 'confirmed', 'scheduled', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "payments_in_cash" ON "payments" USING btree ("business_id","id","at","amount") WHERE status = 'captured' and decided_at is null and method = 'cash';--> statement-breakpoint
CREATE INDEX "batches_with_expiry" ON "batches" USING btree ("business_id","id","expires_on");--> statement-breakpoint
CREATE INDEX "cash_collections_by_payment" ON "cash_collections" USING btree ("business_id","payment_id","corrects");--> statement-breakpoint
CREATE INDEX "deliveries_by_customer" ON "deliveries" USING btree ("business_id","customer_id","order_id","assigned_to","status");--> statement-breakpoint
CREATE INDEX "invoices_newest" ON "invoices" USING btree ("business_id","seq","issued_on");--> statement-breakpoint
CREATE INDEX "invoices_unpaid" ON "invoices" USING btree ("business_id","customer_id","seq","due_on","total","paid","credited") WHERE status in ('issued', 'partly_paid');--> statement-breakpoint
CREATE INDEX "orders_newest" ON "orders" USING btree ("business_id","seq","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("business_id","customer_id","seq","source","created_by","status");--> statement-breakpoint
CREATE INDEX "payments_by_decision" ON "payments" USING btree ("business_id","decided_at","seq","status","method","bank_account_id","amount") WHERE decided_at is not null;