ALTER TABLE "customers" ADD COLUMN "has_standing_order" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "customers_with_standing_order" ON "customers" USING btree ("business_id","search_text","id") WHERE has_standing_order;--> statement-breakpoint
-- A standing order is never deleted, or moved to another customer.
CREATE FUNCTION flag_standing_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE customers SET has_standing_order = true WHERE business_id = NEW.business_id AND id = NEW.customer_id AND NOT has_standing_order;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER flag_standing_order AFTER INSERT ON standing_orders FOR EACH ROW EXECUTE FUNCTION flag_standing_order();
--> statement-breakpoint
UPDATE customers SET has_standing_order = true WHERE (business_id, id) IN (SELECT business_id, customer_id FROM standing_orders);
