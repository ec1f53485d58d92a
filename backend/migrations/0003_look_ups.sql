CREATE TABLE "holders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"held" bigint NOT NULL,
	CONSTRAINT "holders_pk" PRIMARY KEY("business_id","customer_id")
);
--> statement-breakpoint
ALTER TABLE "holders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "orders_to_pack";--> statement-breakpoint
DROP INDEX "deliveries_by_customer";--> statement-breakpoint
DROP INDEX "orders_by_customer";--> statement-breakpoint
DROP INDEX "payments_by_customer";--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "has_unbilled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "name_hash" integer GENERATED ALWAYS AS (hashtext(translate(lower(normalize(name, NFKD)), E' \t\n\r', ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "name_hash" integer GENERATED ALWAYS AS (hashtext(translate(lower(normalize(name, NFKD)), E' \t\n\r', ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "sku_hash" integer GENERATED ALWAYS AS (hashtext(translate(lower(normalize(sku, NFKD)), E' \t\n\r', ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "edited_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL;--> statement-breakpoint
CREATE INDEX "holders_by_count" ON "holders" USING btree ("business_id","held","customer_id");--> statement-breakpoint
CREATE INDEX "holdings_by_count" ON "holdings" USING btree ("business_id","container_id","held","customer_id") WHERE (holdings.held <> 0 or holdings.deposit > 0);--> statement-breakpoint
CREATE INDEX "customers_by_name_hash" ON "customers" USING btree ("business_id","name_hash");--> statement-breakpoint
CREATE INDEX "customers_unbilled" ON "customers" USING btree ("business_id","search_text","id") WHERE has_unbilled;--> statement-breakpoint
CREATE INDEX "deliveries_by_person_and_status" ON "deliveries" USING btree ("business_id","assigned_to","status","scheduled_for","seq");--> statement-breakpoint
CREATE INDEX "orders_by_source_and_status" ON "orders" USING btree ("business_id","source","status","seq");--> statement-breakpoint
CREATE INDEX "payments_by_collector_and_status" ON "payments" USING btree ("business_id","collected_by","status","seq");--> statement-breakpoint
CREATE INDEX "products_by_name_hash" ON "products" USING btree ("business_id","name_hash");--> statement-breakpoint
CREATE INDEX "products_by_sku_hash" ON "products" USING btree ("business_id","sku_hash");--> statement-breakpoint
CREATE INDEX "products_by_edit" ON "products" USING btree ("business_id","edited_in");--> statement-breakpoint
CREATE INDEX "stock_movements_by_change" ON "stock_movements" USING btree ("business_id","changed_in");--> statement-breakpoint
CREATE INDEX "deliveries_by_customer" ON "deliveries" USING btree ("business_id","customer_id","order_id","assigned_to");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("business_id","customer_id","seq","source","created_by");--> statement-breakpoint
CREATE INDEX "payments_by_customer" ON "payments" USING btree ("business_id","customer_id","seq","collected_by");--> statement-breakpoint
CREATE POLICY "own_business" ON "holders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
-- A write that changes a product's stock adds a movement, which has a stamp of its own.
CREATE FUNCTION stamp_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.edited_in := pg_current_xact_id()::text::bigint;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_edit BEFORE UPDATE ON products FOR EACH ROW WHEN (OLD.stock = NEW.stock) EXECUTE FUNCTION stamp_edit();
--> statement-breakpoint
-- Whoever writes a holding has the customer's lock, so two counts of one holder never cross.
CREATE FUNCTION count_holder() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  business uuid := coalesce(NEW.business_id, OLD.business_id);
  customer uuid := coalesce(NEW.customer_id, OLD.customer_id);
BEGIN
  DELETE FROM holders WHERE business_id = business AND customer_id = customer;
  INSERT INTO holders (business_id, customer_id, held)
  SELECT business, customer, sum(held) FROM holdings WHERE business_id = business AND customer_id = customer
  HAVING bool_or(held <> 0 OR deposit > 0);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_holder AFTER INSERT OR UPDATE OR DELETE ON holdings FOR EACH ROW EXECUTE FUNCTION count_holder();
--> statement-breakpoint
INSERT INTO holders (business_id, customer_id, held)
SELECT business_id, customer_id, sum(held) FROM holdings WHERE held <> 0 OR deposit > 0 GROUP BY business_id, customer_id;
--> statement-breakpoint
-- An order changes only under its customer's lock.
CREATE FUNCTION flag_unbilled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'delivered' AND NEW.invoice_id IS NULL THEN
    UPDATE customers SET has_unbilled = true WHERE business_id = NEW.business_id AND id = NEW.customer_id AND NOT has_unbilled;
  ELSE
    -- Newest first, because a period invoice has just billed the oldest.
    UPDATE customers SET has_unbilled = false WHERE business_id = NEW.business_id AND id = NEW.customer_id AND CASE WHEN has_unbilled THEN (
      SELECT seq FROM orders WHERE business_id = NEW.business_id AND customer_id = NEW.customer_id
        AND status = 'delivered' AND invoice_id IS NULL AND replaces_order_id IS NULL AND source <> 'store'
      ORDER BY seq DESC LIMIT 1) IS NULL END;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER flag_unbilled AFTER UPDATE OF status, invoice_id ON orders FOR EACH ROW
  WHEN ('delivered' IN (NEW.status, OLD.status) AND NEW.replaces_order_id IS NULL AND NEW.source <> 'store')
  EXECUTE FUNCTION flag_unbilled();
--> statement-breakpoint
UPDATE customers SET has_unbilled = true WHERE (business_id, id) IN (
  SELECT business_id, customer_id FROM orders
  WHERE status = 'delivered' AND invoice_id IS NULL AND replaces_order_id IS NULL AND source <> 'store');
