CREATE TABLE "standing_products" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"named_by" uuid NOT NULL,
	CONSTRAINT "standing_products_pk" PRIMARY KEY("business_id","product_id","named_by")
);
--> statement-breakpoint
ALTER TABLE "standing_products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "order_lines_by_product";--> statement-breakpoint
CREATE INDEX "orders_reserving" ON "orders" USING btree ("business_id","id") WHERE orders.status in ('confirmed', 'scheduled');--> statement-breakpoint
CREATE INDEX "order_lines_by_product" ON "order_lines" USING btree ("business_id","product_id","order_id","qty");--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_products" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE FUNCTION list_standing_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM standing_products WHERE business_id = OLD.business_id AND named_by = OLD.id
    AND product_id = ANY (ARRAY(SELECT "productId" FROM jsonb_to_recordset(OLD.lines) line ("productId" uuid)));
  INSERT INTO standing_products (business_id, product_id, named_by)
  SELECT DISTINCT NEW.business_id, "productId", NEW.id FROM jsonb_to_recordset(NEW.lines) line ("productId" uuid);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER list_standing_products AFTER INSERT OR UPDATE OF lines OR DELETE ON standing_orders
  FOR EACH ROW EXECUTE FUNCTION list_standing_products();
--> statement-breakpoint
CREATE TRIGGER list_standing_products AFTER INSERT OR UPDATE OF lines OR DELETE ON standing_changes
  FOR EACH ROW EXECUTE FUNCTION list_standing_products();
--> statement-breakpoint
INSERT INTO standing_products (business_id, product_id, named_by)
SELECT business_id, "productId", id FROM standing_orders, jsonb_to_recordset(lines) line ("productId" uuid)
UNION SELECT business_id, "productId", id FROM standing_changes, jsonb_to_recordset(lines) line ("productId" uuid);
