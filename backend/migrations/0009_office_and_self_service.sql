CREATE TABLE "styles" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "styles_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "styles" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE TABLE "coupons" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coupons_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"percent" numeric(5, 2),
	"amount" bigint,
	"minimum" bigint DEFAULT 0 NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"max_uses" integer,
	"once_per_phone" boolean DEFAULT false NOT NULL,
	"used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "coupons_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "coupons" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE TABLE "store_pin_ranges" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"first" integer NOT NULL,
	"codes" text NOT NULL,
	CONSTRAINT "store_pin_ranges_pk" PRIMARY KEY("business_id","first")
);
--> statement-breakpoint
ALTER TABLE "store_pin_ranges" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "scheme_discount" bigint;
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "style_id" uuid;
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "size" text;
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "colour" text;
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "choice_position" integer;
--> statement-breakpoint
ALTER TABLE "purchase_bills" ADD COLUMN "opening" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "customer_links" ADD COLUMN "sent_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "customer_links" ADD COLUMN "basket" jsonb;
--> statement-breakpoint
ALTER TABLE "standing_changes" ADD COLUMN "by_customer" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "standing_lines" ADD COLUMN "every_other_day_from" date;
--> statement-breakpoint
ALTER TABLE "store_orders" ADD COLUMN "coupon_id" uuid;
--> statement-breakpoint
ALTER TABLE "store_orders" ADD COLUMN "coupon_code" text;
--> statement-breakpoint
ALTER TABLE "store_orders" ADD COLUMN "coupon_off" bigint DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "store_orders" ADD COLUMN "exchanged_from_id" uuid;
--> statement-breakpoint
ALTER TABLE "store_orders" ADD COLUMN "carried_over" bigint DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "store_settings" ADD COLUMN "limits_delivery" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE UNIQUE INDEX "coupons_by_code" ON "coupons" USING btree ("business_id","code");
--> statement-breakpoint
CREATE INDEX "coupons_newest" ON "coupons" USING btree ("business_id","seq");
--> statement-breakpoint
CREATE INDEX "coupons_by_last_day" ON "coupons" USING btree ("business_id","last_day");
--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_style_id_fk" FOREIGN KEY ("business_id","style_id") REFERENCES "public"."styles"("business_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "credit_notes_by_sequence" ON "credit_notes" USING btree ("business_id","sequence");
--> statement-breakpoint
CREATE INDEX "invoices_by_total" ON "invoices" USING btree ("business_id","total","seq","status","issued_on","paid","credited","customer_id");
--> statement-breakpoint
CREATE INDEX "ledger_entries_by_time" ON "ledger_entries" USING btree ("business_id","at");
--> statement-breakpoint
CREATE INDEX "orders_by_total" ON "orders" USING btree ("business_id","total","seq","status","created_at");
--> statement-breakpoint
CREATE INDEX "payments_by_amount" ON "payments" USING btree ("business_id","amount","seq","status","at");
--> statement-breakpoint
CREATE INDEX "payments_to_bank" ON "payments" USING btree ("business_id","at","seq","method","bank_account_id","amount") WHERE status = 'captured' and decided_at is null and method <> 'cash';
--> statement-breakpoint
CREATE INDEX "products_by_style" ON "products" USING btree ("business_id","style_id","search_text","id") WHERE style_id is not null;
--> statement-breakpoint
CREATE POLICY "own_business" ON "styles" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));
--> statement-breakpoint
CREATE POLICY "own_business" ON "coupons" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));
--> statement-breakpoint
CREATE POLICY "own_business" ON "store_pin_ranges" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));
