CREATE TABLE "goods_receipt_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"batch" jsonb,
	CONSTRAINT "goods_receipt_lines_pk" PRIMARY KEY("business_id","receipt_id","position")
);--> statement-breakpoint
ALTER TABLE "goods_receipt_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goods_receipts" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "goods_receipts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"number" text NOT NULL,
	"reference" text,
	"place_id" uuid,
	"bill_id" uuid,
	CONSTRAINT "goods_receipts_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "goods_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "purchase_orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"number" text NOT NULL,
	"lines" jsonb NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	CONSTRAINT "purchase_orders_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "purchase_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchase_bill_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"description" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"untaxed_kind" text NOT NULL,
	"position" integer NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"unit_price" bigint NOT NULL,
	"price_includes_tax" boolean NOT NULL,
	"discount" bigint NOT NULL,
	"gst_rate" numeric(5, 2) NOT NULL,
	"taxable" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"free_qty" numeric(15, 3) NOT NULL,
	"batch" jsonb,
	"input_credit" text NOT NULL,
	"cost" bigint NOT NULL,
	CONSTRAINT "purchase_bill_lines_pk" PRIMARY KEY("business_id","bill_id","position")
);--> statement-breakpoint
ALTER TABLE "purchase_bill_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchase_bills" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "purchase_bills_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"supplier_gstin" text,
	"tax_mode" text NOT NULL,
	"claim_month" text NOT NULL,
	"subtotal" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"round_off" bigint NOT NULL,
	"total" bigint NOT NULL,
	"number" text NOT NULL,
	"number_key" text NOT NULL,
	"financial_year" text NOT NULL,
	"place_of_supply" text NOT NULL,
	"received_on" date NOT NULL,
	"place_id" uuid,
	"due_on" date NOT NULL,
	"bill_discount" bigint NOT NULL,
	"freight" bigint NOT NULL,
	"due" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "purchase_bills_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "purchase_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchase_return_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"bill_position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"description" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"batch" jsonb,
	"condition" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"gst_rate" numeric(5, 2) NOT NULL,
	"taxable" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"input_credit" text NOT NULL,
	"cost" bigint NOT NULL,
	CONSTRAINT "purchase_return_lines_pk" PRIMARY KEY("business_id","note_id","position")
);--> statement-breakpoint
ALTER TABLE "purchase_return_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "supplier_notes" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplier_notes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"supplier_gstin" text,
	"tax_mode" text NOT NULL,
	"claim_month" text NOT NULL,
	"subtotal" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"round_off" bigint NOT NULL,
	"total" bigint NOT NULL,
	"kind" text NOT NULL,
	"bill_id" uuid,
	"number" text,
	"supplier_number" text,
	"gst_rate" numeric(5, 2),
	"credit_cgst" bigint NOT NULL,
	"credit_sgst" bigint NOT NULL,
	"credit_igst" bigint NOT NULL,
	"cost" bigint NOT NULL,
	CONSTRAINT "supplier_notes_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "supplier_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "supplier_payment_bills" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "supplier_payment_bills_pk" PRIMARY KEY("business_id","payment_id","bill_id")
);--> statement-breakpoint
ALTER TABLE "supplier_payment_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "supplier_empties" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplier_empties_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"empties" integer NOT NULL,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "supplier_empties_pk" PRIMARY KEY("business_id","supplier_id","seq")
);--> statement-breakpoint
ALTER TABLE "supplier_empties" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "supplier_payments" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplier_payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	CONSTRAINT "supplier_payments_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "supplier_payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "suppliers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"gstin" text,
	"state_code" text NOT NULL,
	"composition" boolean DEFAULT false NOT NULL,
	"phone" text,
	"address" text DEFAULT '' NOT NULL,
	"credit_days" integer DEFAULT 0 NOT NULL,
	"opening_dues" bigint DEFAULT 0 NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"opening_left" bigint DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(name || '  ' || coalesce(phone, '') || '  ' || coalesce(gstin, ''))) STORED NOT NULL,
	CONSTRAINT "suppliers_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "suppliers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "goods_receipt_lines" ADD CONSTRAINT "goods_receipt_lines_receipt_id_fk" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."goods_receipts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goods_receipt_lines" ADD CONSTRAINT "goods_receipt_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goods_receipts" ADD CONSTRAINT "goods_receipts_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goods_receipts" ADD CONSTRAINT "goods_receipts_bill_id_fk" FOREIGN KEY ("business_id","bill_id") REFERENCES "public"."purchase_bills"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_bill_lines" ADD CONSTRAINT "purchase_bill_lines_bill_id_fk" FOREIGN KEY ("business_id","bill_id") REFERENCES "public"."purchase_bills"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_bill_lines" ADD CONSTRAINT "purchase_bill_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_bills" ADD CONSTRAINT "purchase_bills_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_return_lines" ADD CONSTRAINT "purchase_return_lines_note_id_fk" FOREIGN KEY ("business_id","note_id") REFERENCES "public"."supplier_notes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_return_lines" ADD CONSTRAINT "purchase_return_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_notes" ADD CONSTRAINT "supplier_notes_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_notes" ADD CONSTRAINT "supplier_notes_bill_id_fk" FOREIGN KEY ("business_id","bill_id") REFERENCES "public"."purchase_bills"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_payment_bills" ADD CONSTRAINT "supplier_payment_bills_payment_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."supplier_payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_payment_bills" ADD CONSTRAINT "supplier_payment_bills_bill_id_fk" FOREIGN KEY ("business_id","bill_id") REFERENCES "public"."purchase_bills"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_empties" ADD CONSTRAINT "supplier_empties_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_empties" ADD CONSTRAINT "supplier_empties_container_id_fk" FOREIGN KEY ("business_id","container_id") REFERENCES "public"."containers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_payments" ADD CONSTRAINT "supplier_payments_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "goods_receipts_newest" ON "goods_receipts" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "goods_receipts_by_supplier" ON "goods_receipts" USING btree ("business_id","supplier_id","seq");--> statement-breakpoint
CREATE INDEX "goods_receipts_by_bill" ON "goods_receipts" USING btree ("business_id","bill_id");--> statement-breakpoint
CREATE INDEX "purchase_orders_newest" ON "purchase_orders" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "purchase_orders_by_supplier" ON "purchase_orders" USING btree ("business_id","supplier_id","seq");--> statement-breakpoint
CREATE INDEX "purchase_bill_lines_by_product" ON "purchase_bill_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_bills_by_number" ON "purchase_bills" USING btree ("business_id","supplier_id","financial_year","number_key") WHERE cancelled_at is null;--> statement-breakpoint
CREATE INDEX "purchase_bills_newest" ON "purchase_bills" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "purchase_bills_by_supplier" ON "purchase_bills" USING btree ("business_id","supplier_id","seq");--> statement-breakpoint
CREATE INDEX "purchase_bills_by_month" ON "purchase_bills" USING btree ("business_id","claim_month");--> statement-breakpoint
CREATE INDEX "purchase_bills_by_day" ON "purchase_bills" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "purchase_bills_unpaid" ON "purchase_bills" USING btree ("business_id","seq") WHERE due > 0;--> statement-breakpoint
CREATE INDEX "supplier_notes_newest" ON "supplier_notes" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "supplier_notes_by_supplier" ON "supplier_notes" USING btree ("business_id","supplier_id","seq");--> statement-breakpoint
CREATE INDEX "supplier_notes_by_bill" ON "supplier_notes" USING btree ("business_id","bill_id");--> statement-breakpoint
CREATE INDEX "supplier_notes_by_month" ON "supplier_notes" USING btree ("business_id","claim_month");--> statement-breakpoint
CREATE INDEX "supplier_payment_bills_by_bill" ON "supplier_payment_bills" USING btree ("business_id","bill_id");--> statement-breakpoint
CREATE INDEX "supplier_payments_newest" ON "supplier_payments" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "supplier_payments_by_day" ON "supplier_payments" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "supplier_payments_by_supplier" ON "supplier_payments" USING btree ("business_id","supplier_id","seq");--> statement-breakpoint
CREATE INDEX "suppliers_by_name" ON "suppliers" USING btree ("business_id","archived","search_text","id");--> statement-breakpoint
CREATE POLICY "own_business" ON "goods_receipt_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "goods_receipts" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "purchase_orders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "purchase_bill_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "purchase_bills" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "purchase_return_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "supplier_notes" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "supplier_payment_bills" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "supplier_empties" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "supplier_payments" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "suppliers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
REVOKE DELETE ON suppliers, supplier_payments, supplier_payment_bills, supplier_empties, purchase_bills, supplier_notes, purchase_return_lines, purchase_orders, goods_receipts FROM pedhi_business;
--> statement-breakpoint
REVOKE UPDATE ON supplier_payment_bills, supplier_empties, purchase_return_lines FROM pedhi_business;--> statement-breakpoint
CREATE TABLE "expenses" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "expenses_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"date" date NOT NULL,
	"category" text NOT NULL,
	"paid_to" text,
	"note" text,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"bank_account_id" uuid,
	"supplier_gstin" text,
	"bill_number" text,
	"gst_rate" numeric(5, 2) NOT NULL,
	"taxable" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"input_credit" text NOT NULL,
	"cost" bigint NOT NULL,
	"claim_month" text NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	CONSTRAINT "expenses_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "expenses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "money_accounts" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "money_accounts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text,
	"opening" bigint DEFAULT 0 NOT NULL,
	"opened_on" date,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "money_accounts_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "money_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "money_transfers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "money_transfers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_id" uuid,
	"to_id" uuid,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	CONSTRAINT "money_transfers_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "money_transfers_sides" CHECK (amount > 0 and from_id is distinct from to_id)
);--> statement-breakpoint
ALTER TABLE "money_transfers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_bank_account_id_fk" FOREIGN KEY ("business_id","bank_account_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_transfers" ADD CONSTRAINT "money_transfers_from_id_fk" FOREIGN KEY ("business_id","from_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_transfers" ADD CONSTRAINT "money_transfers_to_id_fk" FOREIGN KEY ("business_id","to_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "expenses_by_day" ON "expenses" USING btree ("business_id","date","seq");--> statement-breakpoint
CREATE INDEX "expenses_by_month" ON "expenses" USING btree ("business_id","claim_month");--> statement-breakpoint
CREATE UNIQUE INDEX "money_accounts_by_name" ON "money_accounts" USING btree ("business_id",lower(name));--> statement-breakpoint
CREATE INDEX "money_transfers_by_day" ON "money_transfers" USING btree ("business_id","date");--> statement-breakpoint
CREATE POLICY "own_business" ON "expenses" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "money_accounts" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "money_transfers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
-- Movements are written again below, with their place and source, and with the goods that left among them.
CREATE TEMP TABLE released_movements AS SELECT * FROM stock_movements;
--> statement-breakpoint
TRUNCATE stock_movements;--> statement-breakpoint
CREATE TABLE "batches" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "batches_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"number" text NOT NULL,
	"mrp" bigint,
	"expires_on" date,
	"price" bigint,
	CONSTRAINT "batches_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "places" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "places_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "places" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"batch_id" uuid,
	"condition" text NOT NULL,
	"batch_key" uuid GENERATED ALWAYS AS (coalesce(batch_id, product_id)) STORED NOT NULL,
	"on_hand" numeric(15, 3) NOT NULL,
	"reserved" numeric(15, 3) NOT NULL,
	CONSTRAINT "stock_levels_pk" PRIMARY KEY("business_id","product_id","place_id","batch_key","condition"),
	CONSTRAINT "stock_levels_not_negative" CHECK (reserved >= 0 and on_hand >= reserved)
);--> statement-breakpoint
ALTER TABLE "stock_levels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "orders_reserving";--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "batch_id" uuid;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "place_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "batch_id" uuid;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "condition" text NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "on_hand_change" numeric(15, 3) NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "reserved_change" numeric(15, 3) NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "source_kind" text NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "source_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "source_number" text;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "invoice_id" uuid;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "day" date NOT NULL;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_place_id_fk" FOREIGN KEY ("business_id","place_id") REFERENCES "public"."places"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_batch_id_fk" FOREIGN KEY ("business_id","batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "batches_by_number" ON "batches" USING btree ("business_id","product_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "places_by_name" ON "places" USING btree ("business_id",lower(name));--> statement-breakpoint
CREATE INDEX "stock_levels_by_place" ON "stock_levels" USING btree ("business_id","place_id");--> statement-breakpoint
CREATE INDEX "stock_levels_by_batch" ON "stock_levels" USING btree ("business_id","batch_id") WHERE batch_id is not null;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_batch_id_fk" FOREIGN KEY ("business_id","batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stock_movements_by_order" ON "stock_movements" USING btree ("business_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_by_invoice" ON "stock_movements" USING btree ("business_id","invoice_id") WHERE invoice_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_by_source" ON "stock_movements" USING btree ("business_id","source_id") WHERE source_kind <> 'order';--> statement-breakpoint
CREATE POLICY "own_business" ON "batches" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "places" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_levels" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
INSERT INTO places (business_id, id, name, kind) SELECT id, id, 'Main godown', 'godown' FROM businesses;
--> statement-breakpoint
CREATE TEMP TABLE goods_that_left AS
SELECT o.business_id, o.id AS order_id, line.product_id, sum(line.qty) AS qty,
  coalesce(trip.started_at, parcel.shipped_at, o.delivered_at, o.created_at) AS left_at, o.delivered_at,
  CASE WHEN trip.status = 'delivered' THEN sum(line.refused_qty) ELSE 0 END AS awaiting_approval
FROM orders o
JOIN order_lines line ON (line.business_id, line.order_id) = (o.business_id, o.id)
LEFT JOIN (
  SELECT DISTINCT ON (business_id, order_id) business_id, order_id, started_at, status FROM deliveries
  WHERE status <> 'failed' AND withdrawn_at IS NULL ORDER BY business_id, order_id, seq DESC
) trip ON (trip.business_id, trip.order_id) = (o.business_id, o.id)
LEFT JOIN (
  SELECT business_id, order_id, max(shipped_at) AS shipped_at FROM shipments GROUP BY business_id, order_id
) parcel ON (parcel.business_id, parcel.order_id) = (o.business_id, o.id)
WHERE o.status IN ('out_for_delivery', 'delivered', 'returned')
GROUP BY o.business_id, o.id, line.product_id, trip.started_at, trip.status, parcel.shipped_at;
--> statement-breakpoint
-- `turn` keeps the released order of a product's movements, and puts goods that left after their reservation.
INSERT INTO stock_movements (business_id, product_id, place_id, condition, kind, on_hand_change, reserved_change, qty,
  stock_after, source_kind, source_id, order_id, reason, created_by, day, at, changed_in)
WITH kept AS (
  SELECT *, max(at) OVER (PARTITION BY business_id, product_id ORDER BY seq) AS turn FROM released_movements
), reservations AS (
  SELECT business_id, order_id, product_id, max(turn) AS turn, max(changed_in) AS changed_in FROM kept
  WHERE kind = 'reserved' GROUP BY business_id, order_id, product_id
), together AS (
  SELECT business_id, product_id, kind, CASE WHEN kind IN ('reserved', 'released') THEN 0 ELSE qty END AS on_hand,
    CASE WHEN kind IN ('reserved', 'released') THEN -qty ELSE 0 END AS reserved, qty, order_id, reason, created_by, at,
    changed_in, turn, 0 AS step, seq
  FROM kept
  UNION ALL
  SELECT business_id, product_id, added.kind, added.qty, added.qty, 0, order_id, NULL, NULL, added.at,
    changed_in, greatest(turn, left_at, added.at), added.step, 0
  FROM goods_that_left JOIN reservations USING (business_id, order_id, product_id),
  LATERAL (VALUES (1, 'sent', -qty, left_at), (2, 'brought_back', awaiting_approval, delivered_at)) added (step, kind, qty, at)
  WHERE added.qty <> 0
)
SELECT business_id, product_id, business_id, 'saleable', kind, on_hand, reserved, qty,
  sum(qty) OVER (PARTITION BY business_id, product_id ORDER BY turn, step, seq, order_id),
  CASE WHEN order_id IS NOT NULL THEN 'order' WHEN kind = 'received' THEN 'goods_receipt' ELSE kind END,
  coalesce(order_id, CASE WHEN kind = 'opening' THEN product_id ELSE md5(business_id || kind || at)::uuid END),
  order_id, reason, created_by, (at AT TIME ZONE 'Asia/Kolkata')::date, at, changed_in
FROM together ORDER BY turn, step, seq, order_id;
--> statement-breakpoint
INSERT INTO stock_levels (business_id, product_id, place_id, condition, on_hand, reserved)
SELECT business_id, product_id, business_id, 'saleable', sum(on_hand_change), sum(reserved_change) FROM stock_movements
GROUP BY business_id, product_id HAVING sum(on_hand_change) > 0;
--> statement-breakpoint
DROP TABLE released_movements, goods_that_left;
--> statement-breakpoint
REVOKE DELETE ON places, batches FROM pedhi_business;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "fssai" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "company" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "mrp" bigint;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "barcode" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "tax_when_ordered" jsonb;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "batches" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "from_stock" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "purchase_bill_lines" ADD COLUMN "priced_per" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
DROP TRIGGER count_holder ON holdings;
--> statement-breakpoint
DROP FUNCTION count_holder();--> statement-breakpoint
DROP POLICY "own_business" ON "holders" CASCADE;--> statement-breakpoint
DROP TABLE "holders" CASCADE;--> statement-breakpoint
CREATE TABLE "cost_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"day" date NOT NULL,
	"position" integer NOT NULL,
	"value" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"value_after" bigint NOT NULL,
	"kind" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"uncosted" numeric(15, 3) NOT NULL,
	"qty_after" numeric(15, 3) NOT NULL,
	"uncosted_after" numeric(15, 3) NOT NULL,
	"sale_id" uuid,
	"customer_id" uuid,
	"channel" text,
	"seller_id" uuid,
	CONSTRAINT "cost_entries_pk" PRIMARY KEY("business_id","product_id","day","position")
);--> statement-breakpoint
ALTER TABLE "cost_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "given_costs" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"through" bigint NOT NULL,
	"cost" bigint NOT NULL,
	"given_by" uuid,
	"given_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "given_costs_pk" PRIMARY KEY("business_id","product_id","through")
);--> statement-breakpoint
ALTER TABLE "given_costs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stale_costs" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stale_costs_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"since" date NOT NULL,
	CONSTRAINT "stale_costs_pk" PRIMARY KEY("business_id","product_id","seq")
);--> statement-breakpoint
ALTER TABLE "stale_costs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "given_costs" ADD CONSTRAINT "given_costs_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cost_entries_by_day" ON "cost_entries" USING btree ("business_id","day");--> statement-breakpoint
CREATE INDEX "cost_entries_uncosted" ON "cost_entries" USING btree ("business_id","product_id") WHERE uncosted <> 0;--> statement-breakpoint
CREATE INDEX "credit_note_lines_by_product" ON "credit_note_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_by_product" ON "invoice_lines" USING btree ("business_id","product_id","issued_on");--> statement-breakpoint
CREATE INDEX "orders_by_replaced" ON "orders" USING btree ("business_id","replaces_order_id") WHERE replaces_order_id is not null;--> statement-breakpoint
CREATE INDEX "purchase_return_lines_by_product" ON "purchase_return_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE INDEX "stock_movements_for_costs" ON "stock_movements" USING btree ("business_id","product_id","day") WHERE kind in ('opening', 'received', 'receipt_undone', 'count', 'write_off', 'returned', 'released');--> statement-breakpoint
CREATE POLICY "own_business" ON "cost_entries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "given_costs" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "stale_costs" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
-- Whatever changes a fact that costs are worked from notes the product and the day in stale_costs.
CREATE FUNCTION stale_costs_of_sale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_costs (business_id, product_id, since)
  SELECT business_id, coalesce(product_id, '00000000-0000-0000-0000-000000000000'), min(issued_on) FROM lines GROUP BY 1, 2;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER INSERT ON invoice_lines REFERENCING NEW TABLE AS lines
  FOR EACH STATEMENT EXECUTE FUNCTION stale_costs_of_sale();
--> statement-breakpoint
CREATE TRIGGER stale_costs_again AFTER UPDATE ON invoice_lines REFERENCING NEW TABLE AS lines
  FOR EACH STATEMENT EXECUTE FUNCTION stale_costs_of_sale();
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER INSERT ON credit_note_lines REFERENCING NEW TABLE AS lines
  FOR EACH STATEMENT EXECUTE FUNCTION stale_costs_of_sale();
--> statement-breakpoint
CREATE FUNCTION stale_costs_of_movement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_costs (business_id, product_id, since) VALUES (NEW.business_id, NEW.product_id, NEW.day);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER INSERT ON stock_movements FOR EACH ROW
  WHEN (NEW.kind IN ('opening', 'received', 'receipt_undone', 'count', 'write_off', 'returned', 'released'))
  EXECUTE FUNCTION stale_costs_of_movement();
--> statement-breakpoint
-- Its arguments are the document's table, its day, the table of its lines, and the column by which a line names it.
CREATE FUNCTION stale_costs_of_purchase() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = TG_ARGV[0] THEN
    EXECUTE format('INSERT INTO stale_costs (business_id, product_id, since)
      SELECT business_id, product_id, least(($1).%2$I, ($2).%2$I) FROM %3$I WHERE business_id = ($1).business_id AND %4$I = ($1).id',
      VARIADIC TG_ARGV[0:3]) USING OLD, NEW;
  ELSE
    EXECUTE format('INSERT INTO stale_costs (business_id, product_id, since)
      SELECT DISTINCT lines.business_id, product_id, document.%2$I
      FROM lines JOIN %1$I document ON document.business_id = lines.business_id AND document.id = lines.%4$I',
      VARIADIC TG_ARGV[0:3]);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER UPDATE OF received_on, cancelled_at ON purchase_bills FOR EACH ROW
  EXECUTE FUNCTION stale_costs_of_purchase('purchase_bills', 'received_on', 'purchase_bill_lines', 'bill_id');
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER INSERT ON purchase_bill_lines REFERENCING NEW TABLE AS lines FOR EACH STATEMENT
  EXECUTE FUNCTION stale_costs_of_purchase('purchase_bills', 'received_on', 'purchase_bill_lines', 'bill_id');
--> statement-breakpoint
CREATE TRIGGER stale_costs_again AFTER DELETE ON purchase_bill_lines REFERENCING OLD TABLE AS lines FOR EACH STATEMENT
  EXECUTE FUNCTION stale_costs_of_purchase('purchase_bills', 'received_on', 'purchase_bill_lines', 'bill_id');
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER UPDATE OF date, cancelled_at ON supplier_notes FOR EACH ROW
  EXECUTE FUNCTION stale_costs_of_purchase('supplier_notes', 'date', 'purchase_return_lines', 'note_id');
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER INSERT ON purchase_return_lines REFERENCING NEW TABLE AS lines FOR EACH STATEMENT
  EXECUTE FUNCTION stale_costs_of_purchase('supplier_notes', 'date', 'purchase_return_lines', 'note_id');
--> statement-breakpoint
CREATE TRIGGER stale_costs AFTER UPDATE OF date, bill_id, cancelled_at ON goods_receipts FOR EACH ROW
  EXECUTE FUNCTION stale_costs_of_purchase('goods_receipts', 'date', 'goods_receipt_lines', 'receipt_id');
--> statement-breakpoint
INSERT INTO stale_costs (business_id, product_id, since)
SELECT business_id, id, date '2000-01-01' FROM products
UNION ALL
SELECT id, '00000000-0000-0000-0000-000000000000', date '2000-01-01' FROM businesses;--> statement-breakpoint
CREATE TABLE "gstr2b_decisions" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"reported_key" text NOT NULL,
	"record_id" uuid NOT NULL,
	"same" boolean NOT NULL,
	CONSTRAINT "gstr2b_decisions_pk" PRIMARY KEY("business_id","reported_key","record_id")
);--> statement-breakpoint
ALTER TABLE "gstr2b_decisions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gstr2b_documents" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"key" text NOT NULL,
	"amends" text,
	"part" uuid NOT NULL,
	"gstin" text NOT NULL,
	"supplier_name" text NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"taxable" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"no_credit" text,
	CONSTRAINT "gstr2b_documents_pk" PRIMARY KEY("business_id","month","key")
);--> statement-breakpoint
ALTER TABLE "gstr2b_documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gstr2b_months" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"generated_on" date,
	CONSTRAINT "gstr2b_months_pk" PRIMARY KEY("business_id","month")
);--> statement-breakpoint
ALTER TABLE "gstr2b_months" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "opening_credits" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"igst" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	CONSTRAINT "opening_credits_pk" PRIMARY KEY("business_id","month")
);--> statement-breakpoint
ALTER TABLE "opening_credits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "filed_months" ADD COLUMN "credit" jsonb;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "bank_account_id" uuid;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "bank_account_id" uuid;--> statement-breakpoint
ALTER TABLE "supplier_payments" ADD COLUMN "bank_account_id" uuid;--> statement-breakpoint
CREATE INDEX "gstr2b_documents_by_key" ON "gstr2b_documents" USING btree ("business_id","key");--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bank_account_id_fk" FOREIGN KEY ("business_id","bank_account_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_bank_account_id_fk" FOREIGN KEY ("business_id","bank_account_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_payments" ADD CONSTRAINT "supplier_payments_bank_account_id_fk" FOREIGN KEY ("business_id","bank_account_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_by_decision" ON "payments" USING btree ("business_id","decided_at") WHERE decided_at is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_losses" ON "stock_movements" USING btree ("business_id","day") WHERE kind in ('write_off', 'count');--> statement-breakpoint
CREATE POLICY "own_business" ON "gstr2b_decisions" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "gstr2b_documents" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "gstr2b_months" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "opening_credits" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
REVOKE DELETE ON expenses, money_accounts, money_transfers FROM pedhi_business;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "mrp" bigint;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "pack_size" integer;--> statement-breakpoint
CREATE TABLE "outlet_return_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"return_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"reported_qty" numeric(15, 3) NOT NULL,
	"reported_condition" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"condition" text NOT NULL,
	"unmatched_qty" numeric(15, 3) DEFAULT 0 NOT NULL,
	"value" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "outlet_return_lines_pk" PRIMARY KEY("business_id","return_id","position")
);--> statement-breakpoint
ALTER TABLE "outlet_return_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outlet_returns" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "outlet_returns_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"trip_id" uuid,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"reject_reason" text,
	"place_id" uuid,
	"credits" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "outlet_returns_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "outlet_returns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "van_loads" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "van_loads_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"number" text NOT NULL,
	"seller" jsonb NOT NULL,
	"vehicle_number" text,
	"lines" jsonb NOT NULL,
	"value" bigint NOT NULL,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "van_loads_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "van_loads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "van_sales" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "van_sales_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"note_number" text NOT NULL,
	"usual_total" bigint NOT NULL,
	"collected" bigint NOT NULL,
	"method" text NOT NULL,
	"swaps" jsonb NOT NULL,
	"late" boolean NOT NULL,
	CONSTRAINT "van_sales_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "van_sales" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "van_trips" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "van_trips_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"van_id" uuid NOT NULL,
	"salesperson_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"settled_by" uuid,
	"counts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"empties" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"handover_id" uuid,
	"left_at_place_id" uuid,
	CONSTRAINT "van_trips_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "van_trips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "outlet_return_lines" ADD CONSTRAINT "outlet_return_lines_return_id_fk" FOREIGN KEY ("business_id","return_id") REFERENCES "public"."outlet_returns"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlet_return_lines" ADD CONSTRAINT "outlet_return_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlet_returns" ADD CONSTRAINT "outlet_returns_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlet_returns" ADD CONSTRAINT "outlet_returns_trip_id_fk" FOREIGN KEY ("business_id","trip_id") REFERENCES "public"."van_trips"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlet_returns" ADD CONSTRAINT "outlet_returns_place_id_fk" FOREIGN KEY ("business_id","place_id") REFERENCES "public"."places"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_loads" ADD CONSTRAINT "van_loads_trip_id_fk" FOREIGN KEY ("business_id","trip_id") REFERENCES "public"."van_trips"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_sales" ADD CONSTRAINT "van_sales_id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_sales" ADD CONSTRAINT "van_sales_trip_id_fk" FOREIGN KEY ("business_id","trip_id") REFERENCES "public"."van_trips"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_trips" ADD CONSTRAINT "van_trips_van_id_fk" FOREIGN KEY ("business_id","van_id") REFERENCES "public"."places"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_trips" ADD CONSTRAINT "van_trips_left_at_place_id_fk" FOREIGN KEY ("business_id","left_at_place_id") REFERENCES "public"."places"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_trips" ADD CONSTRAINT "van_trips_handover_id_fk" FOREIGN KEY ("business_id","handover_id") REFERENCES "public"."cash_handovers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "outlet_returns_newest" ON "outlet_returns" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "outlet_returns_by_status" ON "outlet_returns" USING btree ("business_id","status","seq");--> statement-breakpoint
CREATE INDEX "outlet_returns_by_trip" ON "outlet_returns" USING btree ("business_id","trip_id") WHERE trip_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "van_loads_by_number" ON "van_loads" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "van_loads_by_trip" ON "van_loads" USING btree ("business_id","trip_id");--> statement-breakpoint
CREATE INDEX "van_sales_by_trip" ON "van_sales" USING btree ("business_id","trip_id");--> statement-breakpoint
CREATE INDEX "van_trips_newest" ON "van_trips" USING btree ("business_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "van_trips_out_by_van" ON "van_trips" USING btree ("business_id","van_id") WHERE settled_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "van_trips_out_by_salesperson" ON "van_trips" USING btree ("business_id","salesperson_id") WHERE settled_at is null;--> statement-breakpoint
CREATE POLICY "own_business" ON "outlet_return_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "outlet_returns" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "van_loads" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "van_sales" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "van_trips" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "credit_notes" ADD COLUMN "without_gst" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "debited_invoice_id" uuid;--> statement-breakpoint
CREATE INDEX "invoices_by_debited" ON "invoices" USING btree ("business_id","debited_invoice_id") WHERE debited_invoice_id is not null;--> statement-breakpoint
CREATE TABLE "list_prices" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"price_list_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"price" bigint NOT NULL,
	"price_includes_tax" boolean NOT NULL,
	CONSTRAINT "list_prices_pk" PRIMARY KEY("business_id","price_list_id","product_id")
);--> statement-breakpoint
ALTER TABLE "list_prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outlet_groups" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "outlet_groups_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "outlet_groups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "price_lists" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"percent_off" numeric(5, 2) DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "price_lists_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "price_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "schemes" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "schemes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"kind" text DEFAULT 'free_goods' NOT NULL,
	"product_id" uuid,
	"company" text,
	"group_id" uuid,
	"in_store" boolean DEFAULT true NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"buy" numeric(15, 3),
	"free" numeric(15, 3),
	"free_product_id" uuid,
	"slabs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "schemes_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "schemes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "targets" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sales" bigint NOT NULL,
	"collections" bigint NOT NULL,
	CONSTRAINT "targets_pk" PRIMARY KEY("business_id","month","user_id")
);--> statement-breakpoint
ALTER TABLE "targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "price_list_id" uuid;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "earned_by" jsonb;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "scheme_discount" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "discount_percent" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "no_scheme" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "scheme_names" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "earned_by" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "bill_discount_percent" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "list_prices" ADD CONSTRAINT "list_prices_price_list_id_fk" FOREIGN KEY ("business_id","price_list_id") REFERENCES "public"."price_lists"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_prices" ADD CONSTRAINT "list_prices_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schemes" ADD CONSTRAINT "schemes_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schemes" ADD CONSTRAINT "schemes_free_product_id_fk" FOREIGN KEY ("business_id","free_product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schemes" ADD CONSTRAINT "schemes_group_id_fk" FOREIGN KEY ("business_id","group_id") REFERENCES "public"."outlet_groups"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "outlet_groups_by_name" ON "outlet_groups" USING btree ("business_id",lower(name));--> statement-breakpoint
CREATE UNIQUE INDEX "price_lists_by_name" ON "price_lists" USING btree ("business_id",lower(name));--> statement-breakpoint
CREATE INDEX "schemes_newest" ON "schemes" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "schemes_by_last_day" ON "schemes" USING btree ("business_id","last_day");--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_group_id_fk" FOREIGN KEY ("business_id","group_id") REFERENCES "public"."outlet_groups"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_price_list_id_fk" FOREIGN KEY ("business_id","price_list_id") REFERENCES "public"."price_lists"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_business" ON "list_prices" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "outlet_groups" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "price_lists" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "schemes" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "targets" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE INDEX "stock_movements_entries" ON "stock_movements" USING btree ("business_id","kind","seq") WHERE kind in ('transfer', 'count', 'write_off');--> statement-breakpoint
CREATE TABLE "opening_bills" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"due_on" date NOT NULL,
	"amount" bigint NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "opening_bills_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "opening_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bounce_charges" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bounce_charges_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"unpaid" bigint NOT NULL,
	"date" date NOT NULL,
	"waived_at" timestamp (3) with time zone,
	CONSTRAINT "bounce_charges_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "bounce_charges_amounts" CHECK (amount > 0 and unpaid between 0 and amount)
);--> statement-breakpoint
ALTER TABLE "bounce_charges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deposit_slips" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deposit_slips_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"date" date NOT NULL,
	"bank_account_id" uuid,
	"count" integer NOT NULL,
	"total" bigint NOT NULL,
	"lines" jsonb NOT NULL,
	"made_by" uuid,
	"cancelled_at" timestamp (3) with time zone,
	CONSTRAINT "deposit_slips_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "deposit_slips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_links" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "customer_links_pk" PRIMARY KEY("business_id","customer_id")
);--> statement-breakpoint
ALTER TABLE "customer_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reminders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"amount" bigint NOT NULL,
	"sent_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminders_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "summary_readers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"language" text NOT NULL,
	"sent_through" date NOT NULL,
	CONSTRAINT "summary_readers_pk" PRIMARY KEY("business_id","user_id")
);--> statement-breakpoint
ALTER TABLE "summary_readers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "credit_days" integer;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "parts" jsonb;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "charge_id" uuid;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "opening_bill_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "bill_ids" uuid[];--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "cheque_bank" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "cheque_date" date;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "deposit_slip_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "bounced_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "opening_bills" ADD CONSTRAINT "opening_bills_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bounce_charges" ADD CONSTRAINT "bounce_charges_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bounce_charges" ADD CONSTRAINT "bounce_charges_payment_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_slips" ADD CONSTRAINT "deposit_slips_bank_account_id_fk" FOREIGN KEY ("business_id","bank_account_id") REFERENCES "public"."money_accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_links" ADD CONSTRAINT "customer_links_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "opening_bills_by_customer" ON "opening_bills" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "bounce_charges_by_payment" ON "bounce_charges" USING btree ("business_id","payment_id");--> statement-breakpoint
CREATE INDEX "bounce_charges_unpaid" ON "bounce_charges" USING btree ("business_id","customer_id") WHERE unpaid > 0;--> statement-breakpoint
CREATE INDEX "deposit_slips_newest" ON "deposit_slips" USING btree ("business_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "customer_links_by_key" ON "customer_links" USING btree ("key");--> statement-breakpoint
CREATE INDEX "reminders_by_customer" ON "reminders" USING btree ("business_id","customer_id","seq");--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_charge_id_fk" FOREIGN KEY ("business_id","charge_id") REFERENCES "public"."bounce_charges"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_opening_bill_id_fk" FOREIGN KEY ("business_id","opening_bill_id") REFERENCES "public"."opening_bills"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_deposit_slip_id_fk" FOREIGN KEY ("business_id","deposit_slip_id") REFERENCES "public"."deposit_slips"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "allocations_by_charge" ON "allocations" USING btree ("business_id","charge_id") WHERE charge_id is not null;--> statement-breakpoint
CREATE INDEX "payments_cheques" ON "payments" USING btree ("business_id","status","seq") WHERE cheque;--> statement-breakpoint
CREATE INDEX "payments_pending_cheques" ON "payments" USING btree ("business_id","customer_id") WHERE cheque and status = 'pending';--> statement-breakpoint
CREATE POLICY "own_business" ON "opening_bills" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "bounce_charges" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "deposit_slips" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "customer_links" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "reminders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "summary_readers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
REVOKE DELETE ON deposit_slips, bounce_charges, opening_bills, reminders FROM pedhi_business;--> statement-breakpoint
REVOKE UPDATE ON reminders FROM pedhi_business;--> statement-breakpoint
CREATE TABLE "claim_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"product_id" uuid NOT NULL,
	"for_product_id" uuid NOT NULL,
	"description" text NOT NULL,
	"unit" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"rate" bigint,
	"amount" bigint NOT NULL,
	CONSTRAINT "claim_lines_pk" PRIMARY KEY("business_id","claim_id","position")
);--> statement-breakpoint
ALTER TABLE "claim_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claims" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claims_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"number" text NOT NULL,
	"company" text NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"total" bigint NOT NULL,
	"accepted" bigint,
	CONSTRAINT "claims_pk" PRIMARY KEY("business_id","id")
);--> statement-breakpoint
ALTER TABLE "claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "supplier_notes" ADD COLUMN "claim_id" uuid;--> statement-breakpoint
ALTER TABLE "claim_lines" ADD CONSTRAINT "claim_lines_claim_id_fk" FOREIGN KEY ("business_id","claim_id") REFERENCES "public"."claims"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_lines" ADD CONSTRAINT "claim_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claim_lines_by_product" ON "claim_lines" USING btree ("business_id","for_product_id");--> statement-breakpoint
CREATE INDEX "claims_newest" ON "claims" USING btree ("business_id","seq");--> statement-breakpoint
ALTER TABLE "supplier_notes" ADD CONSTRAINT "supplier_notes_claim_id_fk" FOREIGN KEY ("business_id","claim_id") REFERENCES "public"."claims"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "supplier_notes_by_claim" ON "supplier_notes" USING btree ("business_id","claim_id");--> statement-breakpoint
CREATE INDEX "stock_movements_spoilt" ON "stock_movements" USING btree ("business_id","product_id") WHERE condition <> 'saleable';--> statement-breakpoint
CREATE POLICY "own_business" ON "claim_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "claims" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
REVOKE DELETE ON claims, claim_lines FROM pedhi_business;
--> statement-breakpoint
REVOKE UPDATE ON claim_lines FROM pedhi_business;--> statement-breakpoint
CREATE TABLE "e_invoices" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"irn" text NOT NULL,
	"ack_number" text,
	"ack_at" timestamp (3) with time zone NOT NULL,
	"signed_qr" text NOT NULL,
	CONSTRAINT "e_invoices_pk" PRIMARY KEY("business_id","document_id")
);--> statement-breakpoint
ALTER TABLE "e_invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "e_way_bills" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"vehicle" text,
	"number" text,
	CONSTRAINT "e_way_bills_pk" PRIMARY KEY("business_id","invoice_id")
);--> statement-breakpoint
ALTER TABLE "e_way_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tally_ledgers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"account" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "tally_ledgers_pk" PRIMARY KEY("business_id","account")
);--> statement-breakpoint
ALTER TABLE "tally_ledgers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "town" text;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "pincode" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "town" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "pincode" text;--> statement-breakpoint
ALTER TABLE "invoice_settings" ADD COLUMN "e_invoicing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_settings" ADD COLUMN "e_invoicing_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "e_way_bills" ADD CONSTRAINT "e_way_bills_invoice_id_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_business" ON "e_invoices" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "e_way_bills" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "tally_ledgers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "van_sales" ADD COLUMN "parts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "van_sales" DROP COLUMN "method";--> statement-breakpoint
CREATE TABLE "letterhead_pictures" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"kind" text NOT NULL,
	"webp" "bytea" NOT NULL,
	CONSTRAINT "letterhead_pictures_pk" PRIMARY KEY("business_id","kind")
);--> statement-breakpoint
ALTER TABLE "letterhead_pictures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_business" ON "letterhead_pictures" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));
