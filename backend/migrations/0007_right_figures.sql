ALTER TABLE "audit_entries" ADD COLUMN "actor_name" text;--> statement-breakpoint
UPDATE audit_entries SET actor_name = memberships.name FROM memberships
WHERE memberships.business_id = audit_entries.business_id AND memberships.user_id = audit_entries.actor_id;--> statement-breakpoint
CREATE TABLE "hsn_corrections" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"hsn" text NOT NULL,
	"description" text NOT NULL,
	"reported_as" text NOT NULL,
	CONSTRAINT "hsn_corrections_pk" PRIMARY KEY("business_id","month","hsn","description")
);--> statement-breakpoint
ALTER TABLE "hsn_corrections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_business" ON "hsn_corrections" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "equal_halves" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "counters" ADD COLUMN "cgst_lead" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "replaces_invoice_id" uuid;--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_by_replaced" ON "invoices" USING btree ("business_id","replaces_invoice_id") WHERE replaces_invoice_id is not null;--> statement-breakpoint
CREATE TABLE "standing_change_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	CONSTRAINT "standing_change_lines_pk" PRIMARY KEY("business_id","change_id","position")
);--> statement-breakpoint
ALTER TABLE "standing_change_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"standing_order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"weekdays" integer[] NOT NULL,
	CONSTRAINT "standing_lines_pk" PRIMARY KEY("business_id","standing_order_id","position")
);--> statement-breakpoint
ALTER TABLE "standing_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "customers_with_standing_order";--> statement-breakpoint
ALTER TABLE "customer_prices" ADD COLUMN "price_includes_tax" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "price_set_by_hand" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "standing_change_lines" ADD CONSTRAINT "standing_change_lines_change_id_fk" FOREIGN KEY ("business_id","change_id") REFERENCES "public"."standing_changes"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_change_lines" ADD CONSTRAINT "standing_change_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_lines" ADD CONSTRAINT "standing_lines_standing_order_id_fk" FOREIGN KEY ("business_id","standing_order_id") REFERENCES "public"."standing_orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_lines" ADD CONSTRAINT "standing_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "standing_change_lines_by_product" ON "standing_change_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE INDEX "standing_lines_by_product" ON "standing_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_change_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
INSERT INTO standing_lines (business_id, standing_order_id, position, product_id, qty, weekdays)
SELECT business_id, id, line.place - 1, line.product_id, line.qty, line.weekdays FROM standing_orders,
  ROWS FROM (jsonb_to_recordset(lines) AS ("productId" uuid, qty numeric, weekdays integer[])) WITH ORDINALITY line (product_id, qty, weekdays, place);--> statement-breakpoint
INSERT INTO standing_change_lines (business_id, change_id, position, product_id, qty)
SELECT business_id, id, line.place - 1, line.product_id, line.qty FROM standing_changes,
  ROWS FROM (jsonb_to_recordset(lines) AS ("productId" uuid, qty numeric)) WITH ORDINALITY line (product_id, qty, place);--> statement-breakpoint
DROP FUNCTION list_standing_products, flag_standing_order CASCADE;--> statement-breakpoint
UPDATE customer_prices SET price_includes_tax = true
WHERE (business_id, product_id) IN (SELECT business_id, id FROM products WHERE price_includes_tax);--> statement-breakpoint
-- A price set by hand was recorded only in the audit trail. An exchange's lines are free by hand too.
UPDATE order_lines SET price_set_by_hand = true
WHERE (business_id, order_id, unit_price::text) IN (
  SELECT business_id, record_id, after FROM audit_entries WHERE action = 'order_price_set' AND subject LIKE '% · %'
  UNION SELECT business_id, id, '0' FROM orders WHERE replaces_order_id IS NOT NULL);--> statement-breakpoint
DROP POLICY "own_business" ON "standing_products" CASCADE;--> statement-breakpoint
DROP TABLE "standing_products" CASCADE;--> statement-breakpoint
ALTER TABLE "customers" DROP COLUMN "has_standing_order";--> statement-breakpoint
ALTER TABLE "standing_changes" DROP COLUMN "lines";--> statement-breakpoint
ALTER TABLE "standing_orders" DROP COLUMN "lines";--> statement-breakpoint
DROP TRIGGER flag_unbilled ON orders;
--> statement-breakpoint
DROP FUNCTION flag_unbilled();--> statement-breakpoint
DROP INDEX "customers_unbilled";--> statement-breakpoint
CREATE INDEX "payments_pending_links" ON "payments" USING btree ("business_id","customer_id") WHERE method = 'card_link' and status = 'pending';--> statement-breakpoint
ALTER TABLE "customers" DROP COLUMN "has_unbilled";--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "former_assignees" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
DROP INDEX "products_listed_by_category";--> statement-breakpoint
DROP INDEX "shipments_by_tracking_no";--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "category_key" text GENERATED ALWAYS AS (lower(category)) STORED;--> statement-breakpoint
ALTER TABLE "return_requests" ADD COLUMN "accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "return_requests" ADD COLUMN "instructions" text;--> statement-breakpoint
ALTER TABLE "return_requests" ADD COLUMN "credited_instead" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shipments" ADD COLUMN "tracking_key" text GENERATED ALWAYS AS (lower(translate(tracking_no, ' -', ''))) STORED;--> statement-breakpoint
CREATE INDEX "products_listed_by_category" ON "products" USING btree ("business_id","category_key","search_text","id") WHERE listed_in_store and not archived;--> statement-breakpoint
CREATE INDEX "shipments_by_tracking_no" ON "shipments" USING btree ("business_id","tracking_key");--> statement-breakpoint
ALTER TABLE "cash_collections" DROP CONSTRAINT "cash_collections_pk";
--> statement-breakpoint
ALTER TABLE "cash_collections" ALTER COLUMN "payment_id" DROP NOT NULL,
  ADD COLUMN "customer_id" uuid, ADD COLUMN "amount" bigint, ADD COLUMN "corrects" uuid,
  ADD COLUMN "at" timestamp (3) with time zone,
  ADD CONSTRAINT "cash_collections_pk" PRIMARY KEY("business_id","seq");
--> statement-breakpoint
UPDATE "cash_collections" SET "at" = payments.at,
  "amount" = CASE WHEN payments.status = 'failed' THEN 0 ELSE payments.amount END
FROM payments WHERE payments.business_id = cash_collections.business_id AND payments.id = cash_collections.payment_id;
--> statement-breakpoint
ALTER TABLE "cash_collections" ALTER COLUMN "amount" SET NOT NULL, ALTER COLUMN "at" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_corrects_fk" FOREIGN KEY ("business_id","corrects") REFERENCES "public"."cash_handovers"("business_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "cash_collections_by_payment" ON "cash_collections" USING btree ("business_id","payment_id");
--> statement-breakpoint
CREATE INDEX "cash_collections_corrections" ON "cash_collections" USING btree ("business_id","corrects") WHERE corrects is not null;
--> statement-breakpoint
CREATE INDEX "cash_collections_deposits" ON "cash_collections" USING btree ("business_id","at") WHERE payment_id is null;
