CREATE SCHEMA "accounts";
--> statement-breakpoint
CREATE TABLE "accounts"."codes" (
	"claim" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts"."passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts"."passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "accounts"."passkeys_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"counter" bigint NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "accounts"."rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "accounts"."sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "accounts"."sessions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"device_name" text,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "accounts"."users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "installed_apps" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"app_key" text NOT NULL,
	"installed_at" timestamp (3) with time zone NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "installed_apps_pk" PRIMARY KEY("business_id","app_key")
);
--> statement-breakpoint
ALTER TABLE "installed_apps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"actor_id" uuid,
	"record_id" uuid,
	"subject" text NOT NULL,
	"before" text,
	"after" text,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(subject || '  ' || coalesce(reason, ''))) STORED NOT NULL,
	CONSTRAINT "audit_entries_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"legal_name" text NOT NULL,
	"gstin" text,
	"state_code" text NOT NULL,
	"address" text NOT NULL,
	"phone" text,
	"fy_start_month" integer NOT NULL,
	"composition" boolean DEFAULT false NOT NULL,
	"gst_rates" jsonb NOT NULL,
	"trade_features" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "businesses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "card_links" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"url" text,
	"return_url" text,
	"sent_to" text,
	"reported_amount" bigint,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	CONSTRAINT "card_links_pk" PRIMARY KEY("business_id","payment_id")
);
--> statement-breakpoint
ALTER TABLE "card_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gateway_keys" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"sealed_key" "bytea" NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "gateway_keys_pk" PRIMARY KEY("business_id")
);
--> statement-breakpoint
ALTER TABLE "gateway_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cash_collections" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cash_collections_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"holder_id" uuid NOT NULL,
	"handover_id" uuid,
	CONSTRAINT "cash_collections_pk" PRIMARY KEY("business_id","payment_id")
);
--> statement-breakpoint
ALTER TABLE "cash_collections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cash_handovers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cash_handovers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"holder_id" uuid NOT NULL,
	"expected" bigint NOT NULL,
	"counted" bigint NOT NULL,
	"carried" bigint NOT NULL,
	"note" text,
	"received_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cash_handovers_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "cash_handovers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "container_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "container_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"note" text,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"fulls" bigint NOT NULL,
	"empties" bigint NOT NULL,
	"held_after" bigint NOT NULL,
	CONSTRAINT "container_entries_pk" PRIMARY KEY("business_id","customer_id","seq")
);
--> statement-breakpoint
ALTER TABLE "container_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "containers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"deposit" bigint NOT NULL,
	CONSTRAINT "containers_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "containers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deposit_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deposit_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"note" text,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"deposit_after" bigint NOT NULL,
	CONSTRAINT "deposit_entries_pk" PRIMARY KEY("business_id","customer_id","seq")
);
--> statement-breakpoint
ALTER TABLE "deposit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "holdings" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"held" bigint NOT NULL,
	"deposit" bigint NOT NULL,
	CONSTRAINT "holdings_pk" PRIMARY KEY("business_id","customer_id","container_id"),
	CONSTRAINT "holdings_deposit_not_negative" CHECK (deposit >= 0)
);
--> statement-breakpoint
ALTER TABLE "holdings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counters" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"series" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "counters_pk" PRIMARY KEY("business_id","series")
);
--> statement-breakpoint
ALTER TABLE "counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credit_note_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid,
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
	"issued_on" date NOT NULL,
	"credit_note_id" uuid NOT NULL,
	"invoice_line_id" uuid NOT NULL,
	CONSTRAINT "credit_note_lines_pk" PRIMARY KEY("business_id","credit_note_id","position")
);
--> statement-breakpoint
ALTER TABLE "credit_note_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credit_notes" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "credit_notes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"financial_year" text NOT NULL,
	"sequence" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"seller" jsonb NOT NULL,
	"buyer" jsonb NOT NULL,
	"place_of_supply" text NOT NULL,
	"tax_mode" text NOT NULL,
	"subtotal" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"round_off" bigint NOT NULL,
	"total" bigint NOT NULL,
	"issued_on" date NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid,
	"invoice_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "credit_notes_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "credit_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_prices" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"price" bigint NOT NULL,
	CONSTRAINT "customer_prices_pk" PRIMARY KEY("business_id","customer_id","product_id")
);
--> statement-breakpoint
ALTER TABLE "customer_prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"gstin" text,
	"state_code" text NOT NULL,
	"phone" text,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"balance" bigint DEFAULT 0 NOT NULL,
	"opening_dues" bigint DEFAULT 0 NOT NULL,
	"opening_paid" bigint DEFAULT 0 NOT NULL,
	"credit_limit" bigint,
	"guest" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(name || '  ' || coalesce(phone, '') || '  ' || coalesce(gstin, ''))) STORED NOT NULL,
	"changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	CONSTRAINT "customers_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deliveries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"assigned_to" uuid NOT NULL,
	"former_assignees" uuid[] DEFAULT '{}' NOT NULL,
	"scheduled_for" date NOT NULL,
	"status" text NOT NULL,
	"collected" bigint DEFAULT 0 NOT NULL,
	"method" text,
	"refused_value" bigint DEFAULT 0 NOT NULL,
	"swaps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fail_reason" text,
	"proof_note" text,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"finished_by" uuid,
	"approved_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "deliveries_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "late_reports" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "late_reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"delivery_id" uuid NOT NULL,
	"reported_by" uuid NOT NULL,
	"report" jsonb NOT NULL,
	"decision" text,
	CONSTRAINT "late_reports_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "late_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "filed_months" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"month" text NOT NULL,
	"filed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "filed_months_pk" PRIMARY KEY("business_id","month")
);
--> statement-breakpoint
ALTER TABLE "filed_months" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_settings" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"prefix" text NOT NULL,
	"due_days" integer NOT NULL,
	"invoice_on_dispatch" boolean NOT NULL,
	"upi_id" text,
	"bank_name" text,
	"account_name" text,
	"account_number" text,
	"ifsc" text,
	"terms" text,
	CONSTRAINT "invoice_settings_pk" PRIMARY KEY("business_id")
);
--> statement-breakpoint
ALTER TABLE "invoice_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "billed_items" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"search_text" text NOT NULL,
	"description" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"untaxed_kind" text NOT NULL,
	"unit_price" bigint NOT NULL,
	"price_includes_tax" boolean NOT NULL,
	"gst_rate" numeric(5, 2) NOT NULL,
	CONSTRAINT "billed_items_pk" PRIMARY KEY("business_id","search_text")
);
--> statement-breakpoint
ALTER TABLE "billed_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid,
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
	"issued_on" date NOT NULL,
	"invoice_id" uuid NOT NULL,
	"order_id" uuid,
	"order_position" integer,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "invoice_lines_pk" PRIMARY KEY("business_id","invoice_id","position")
);
--> statement-breakpoint
ALTER TABLE "invoice_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoices" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"financial_year" text NOT NULL,
	"sequence" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"seller" jsonb NOT NULL,
	"buyer" jsonb NOT NULL,
	"place_of_supply" text NOT NULL,
	"tax_mode" text NOT NULL,
	"subtotal" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"round_off" bigint NOT NULL,
	"total" bigint NOT NULL,
	"issued_on" date NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid,
	"order_id" uuid,
	"orders" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"ship_to" jsonb,
	"note" text,
	"bill_discount" bigint NOT NULL,
	"shipping" bigint NOT NULL,
	"due_on" date NOT NULL,
	"status" text NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"credited" bigint DEFAULT 0 NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	CONSTRAINT "invoices_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invoices_not_overpaid" CHECK (paid >= 0 and credited >= 0 and paid + credited <= total)
);
--> statement-breakpoint
ALTER TABLE "invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"record_id" uuid,
	"reference" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_pk" PRIMARY KEY("business_id","customer_id","at","seq")
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"invite_email" text,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "memberships_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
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
	"refused_qty" numeric(15, 3) DEFAULT 0 NOT NULL,
	"returned_qty" numeric(15, 3) DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_pk" PRIMARY KEY("business_id","order_id","position")
);
--> statement-breakpoint
ALTER TABLE "order_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"number" text NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"ship_to" jsonb,
	"place_of_supply" text NOT NULL,
	"bill_discount" bigint DEFAULT 0 NOT NULL,
	"shipping" bigint DEFAULT 0 NOT NULL,
	"subtotal" bigint NOT NULL,
	"cgst" bigint NOT NULL,
	"sgst" bigint NOT NULL,
	"igst" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"round_off" bigint NOT NULL,
	"total" bigint NOT NULL,
	"note" text,
	"notices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cancel_reason" text,
	"replaces_order_id" uuid,
	"standing_day" date,
	"invoice_id" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	CONSTRAINT "orders_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "allocations" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "allocations_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"payment_id" uuid,
	"invoice_id" uuid,
	"refund_id" uuid,
	"amount" bigint NOT NULL,
	CONSTRAINT "allocations_pk" PRIMARY KEY("business_id","seq")
);
--> statement-breakpoint
ALTER TABLE "allocations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid,
	"invoice_id" uuid,
	"order_id" uuid,
	"amount" bigint NOT NULL,
	"unallocated" bigint NOT NULL,
	"held" boolean DEFAULT false NOT NULL,
	"from_store" boolean DEFAULT false NOT NULL,
	"refund_due" boolean GENERATED ALWAYS AS (from_store and not held and unallocated > 0) STORED NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"cheque" boolean DEFAULT false NOT NULL,
	"handed_in" boolean DEFAULT false NOT NULL,
	"failure" text,
	"fail_reason" text,
	"decided_at" timestamp (3) with time zone,
	"reference" text,
	"note" text,
	"gateway_ref" text,
	"collected_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "payments_amounts" CHECK (amount > 0 and unallocated between 0 and amount),
	CONSTRAINT "payments_captured" CHECK (case when status = 'captured' then customer_id is not null else unallocated = 0 end)
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refunds" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "refunds_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"uncovered" bigint NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"note" text,
	"made_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "refunds_amounts" CHECK (amount > 0 and uncovered between 0 and amount)
);
--> statement-breakpoint
ALTER TABLE "refunds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sku" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"price" bigint NOT NULL,
	"price_includes_tax" boolean DEFAULT false NOT NULL,
	"gst_rate" numeric(5, 2) NOT NULL,
	"untaxed_kind" text DEFAULT 'exempt' NOT NULL,
	"stock" numeric(15, 3) DEFAULT 0 NOT NULL,
	"low_stock_at" numeric(15, 3) DEFAULT 0 NOT NULL,
	"listed_in_store" boolean DEFAULT false NOT NULL,
	"category" text,
	"description" text,
	"pack_size" integer,
	"container_id" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	"low_on_stock" boolean GENERATED ALWAYS AS (stock <= low_stock_at) STORED NOT NULL,
	"sku_key" text GENERATED ALWAYS AS (lower(sku)) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(name || '  ' || sku)) STORED NOT NULL,
	"changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	CONSTRAINT "products_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "products_stock_not_negative" CHECK (stock >= 0)
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "replays" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "replays_pk" PRIMARY KEY("business_id","user_id","key")
);
--> statement-breakpoint
ALTER TABLE "replays" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_requests" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "return_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"reason" text NOT NULL,
	"lines" jsonb NOT NULL,
	"reject_reason" text,
	"credit_note_id" uuid,
	"replacement_order_id" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "return_requests_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "return_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "no_order_visits" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "no_order_visits_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "no_order_visits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "route_repeats" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"customer_ids" uuid[] NOT NULL,
	"assigned_to" uuid,
	"weekdays" integer[] NOT NULL,
	"planned_through" date NOT NULL,
	"except_days" text[] NOT NULL,
	CONSTRAINT "route_repeats_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "route_repeats" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "routes" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "routes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"customer_ids" uuid[] NOT NULL,
	"assigned_to" uuid,
	"date" date NOT NULL,
	"repeat_id" uuid,
	CONSTRAINT "routes_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "routes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shipments" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shipments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"status" text NOT NULL,
	"carrier" text,
	"tracking_no" text,
	"tracking_url" text,
	"packed_at" timestamp (3) with time zone NOT NULL,
	"shipped_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"came_back_reason" text,
	CONSTRAINT "shipments_pk" PRIMARY KEY("business_id","order_id","seq")
);
--> statement-breakpoint
ALTER TABLE "shipments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_changes" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "standing_changes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"standing_order_id" uuid NOT NULL,
	"from" date NOT NULL,
	"until" date,
	"lines" jsonb NOT NULL,
	CONSTRAINT "standing_changes_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "standing_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_orders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "standing_orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"assigned_to" uuid,
	"lines" jsonb NOT NULL,
	"starts_on" date NOT NULL,
	"ended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "standing_orders_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "standing_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_runs" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"day" date NOT NULL,
	"standing_order_id" uuid NOT NULL,
	"order_id" uuid,
	"problem" jsonb,
	CONSTRAINT "standing_runs_pk" PRIMARY KEY("business_id","day","standing_order_id")
);
--> statement-breakpoint
ALTER TABLE "standing_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_settings" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"cut_off" text DEFAULT '18:00' NOT NULL,
	CONSTRAINT "standing_settings_pk" PRIMARY KEY("business_id")
);
--> statement-breakpoint
ALTER TABLE "standing_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_movements_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"stock_after" numeric(15, 3) NOT NULL,
	"order_id" uuid,
	"reason" text,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_pk" PRIMARY KEY("business_id","product_id","seq")
);
--> statement-breakpoint
ALTER TABLE "stock_movements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "store_addresses" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"slug" text NOT NULL,
	CONSTRAINT "store_addresses_pk" PRIMARY KEY("business_id","slug")
);
--> statement-breakpoint
ALTER TABLE "store_addresses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "store_orders" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"cart_hash" text NOT NULL,
	"network_hash" text NOT NULL,
	"phone" text NOT NULL,
	"email" text,
	"language" text NOT NULL,
	"pay_by" text NOT NULL,
	"pay_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "store_orders_pk" PRIMARY KEY("business_id","order_id")
);
--> statement-breakpoint
ALTER TABLE "store_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "store_pictures" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"large" "bytea" NOT NULL,
	"small" "bytea" NOT NULL,
	CONSTRAINT "store_pictures_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "store_pictures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "store_settings" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"slug" text NOT NULL,
	"open" boolean DEFAULT true NOT NULL,
	"store_name" text NOT NULL,
	"tagline" text,
	"banner_colour" text DEFAULT '#0F6E56' NOT NULL,
	"logo_id" uuid,
	"shipping_charge" bigint DEFAULT 0 NOT NULL,
	"free_shipping_above" bigint,
	"cash_on_delivery" boolean DEFAULT true NOT NULL,
	"max_qty_per_item" integer DEFAULT 10 NOT NULL,
	"return_window_days" integer DEFAULT 7 NOT NULL,
	"return_policy" text,
	"contact_phone" text,
	"contact_email" text,
	CONSTRAINT "store_settings_pk" PRIMARY KEY("business_id")
);
--> statement-breakpoint
ALTER TABLE "store_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "duties" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "duties_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"location_on" boolean NOT NULL,
	CONSTRAINT "duties_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "duties" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "location_pings" (
	"business_id" uuid DEFAULT nullif(current_setting('pedhi.business_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	CONSTRAINT "location_pings_pk" PRIMARY KEY("business_id","user_id","at")
);
--> statement-breakpoint
ALTER TABLE "location_pings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "accounts"."passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "accounts"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts"."passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "accounts"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts"."sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "accounts"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_links" ADD CONSTRAINT "card_links_payment_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_payment_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_handover_id_fk" FOREIGN KEY ("business_id","handover_id") REFERENCES "public"."cash_handovers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "container_entries" ADD CONSTRAINT "container_entries_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "container_entries" ADD CONSTRAINT "container_entries_container_id_fk" FOREIGN KEY ("business_id","container_id") REFERENCES "public"."containers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_entries" ADD CONSTRAINT "deposit_entries_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_entries" ADD CONSTRAINT "deposit_entries_container_id_fk" FOREIGN KEY ("business_id","container_id") REFERENCES "public"."containers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_container_id_fk" FOREIGN KEY ("business_id","container_id") REFERENCES "public"."containers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_credit_note_id_fk" FOREIGN KEY ("business_id","credit_note_id") REFERENCES "public"."credit_notes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_invoice_id_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_prices" ADD CONSTRAINT "customer_prices_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_prices" ADD CONSTRAINT "customer_prices_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_reports" ADD CONSTRAINT "late_reports_delivery_id_fk" FOREIGN KEY ("business_id","delivery_id") REFERENCES "public"."deliveries"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_invoice_id_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_payment_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_invoice_id_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_refund_id_fk" FOREIGN KEY ("business_id","refund_id") REFERENCES "public"."refunds"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_container_id_fk" FOREIGN KEY ("business_id","container_id") REFERENCES "public"."containers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_requests" ADD CONSTRAINT "return_requests_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_requests" ADD CONSTRAINT "return_requests_replacement_order_id_fk" FOREIGN KEY ("business_id","replacement_order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_requests" ADD CONSTRAINT "return_requests_credit_note_id_fk" FOREIGN KEY ("business_id","credit_note_id") REFERENCES "public"."credit_notes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_order_visits" ADD CONSTRAINT "no_order_visits_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_repeat_id_fk" FOREIGN KEY ("business_id","repeat_id") REFERENCES "public"."route_repeats"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_changes" ADD CONSTRAINT "standing_changes_standing_order_id_fk" FOREIGN KEY ("business_id","standing_order_id") REFERENCES "public"."standing_orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_orders" ADD CONSTRAINT "standing_orders_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_runs" ADD CONSTRAINT "standing_runs_standing_order_id_fk" FOREIGN KEY ("business_id","standing_order_id") REFERENCES "public"."standing_orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_runs" ADD CONSTRAINT "standing_runs_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_orders" ADD CONSTRAINT "store_orders_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_pictures" ADD CONSTRAINT "store_pictures_product_id_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "accounts"."passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "accounts"."sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_newest" ON "audit_entries" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_by_action" ON "audit_entries" USING btree ("business_id","action","seq");--> statement-breakpoint
CREATE INDEX "card_links_to_check" ON "card_links" USING btree ("next_check_at") WHERE next_check_at is not null;--> statement-breakpoint
CREATE INDEX "cash_collections_in_hand" ON "cash_collections" USING btree ("business_id","holder_id","seq") WHERE handover_id is null;--> statement-breakpoint
CREATE INDEX "cash_handovers_by_holder" ON "cash_handovers" USING btree ("business_id","holder_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "containers_by_name" ON "containers" USING btree ("business_id",lower(name));--> statement-breakpoint
CREATE INDEX "credit_note_lines_by_day" ON "credit_note_lines" USING btree ("business_id","issued_on");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_notes_by_number" ON "credit_notes" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "credit_notes_newest" ON "credit_notes" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "credit_notes_by_day" ON "credit_notes" USING btree ("business_id","issued_on");--> statement-breakpoint
CREATE INDEX "credit_notes_by_invoice" ON "credit_notes" USING btree ("business_id","invoice_id");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "customers_by_kind" ON "customers" USING btree ("business_id","guest","archived","search_text","id");--> statement-breakpoint
CREATE INDEX "customers_by_change" ON "customers" USING btree ("business_id","changed_in");--> statement-breakpoint
CREATE INDEX "customers_by_balance" ON "customers" USING btree ("business_id","balance","id") WHERE balance <> 0;--> statement-breakpoint
CREATE INDEX "deliveries_by_day" ON "deliveries" USING btree ("business_id","scheduled_for","seq");--> statement-breakpoint
CREATE INDEX "deliveries_by_status" ON "deliveries" USING btree ("business_id","status","scheduled_for","seq");--> statement-breakpoint
CREATE INDEX "deliveries_by_person" ON "deliveries" USING btree ("business_id","assigned_to","scheduled_for","seq");--> statement-breakpoint
CREATE INDEX "deliveries_open" ON "deliveries" USING btree ("business_id","scheduled_for","seq") WHERE deliveries.status = 'scheduled' and deliveries.withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "deliveries_by_finish" ON "deliveries" USING btree ("business_id","finished_at");--> statement-breakpoint
CREATE INDEX "deliveries_by_order" ON "deliveries" USING btree ("business_id","order_id");--> statement-breakpoint
CREATE INDEX "deliveries_by_customer" ON "deliveries" USING btree ("business_id","customer_id","order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_one_open_per_order" ON "deliveries" USING btree ("business_id","order_id") WHERE deliveries.status = 'scheduled' and deliveries.withdrawn_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "late_reports_by_delivery" ON "late_reports" USING btree ("business_id","delivery_id","reported_by");--> statement-breakpoint
CREATE INDEX "late_reports_undecided" ON "late_reports" USING btree ("business_id","seq") WHERE decision is null;--> statement-breakpoint
CREATE INDEX "invoice_lines_by_day" ON "invoice_lines" USING btree ("business_id","issued_on");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_by_number" ON "invoices" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "invoices_newest" ON "invoices" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "invoices_by_day" ON "invoices" USING btree ("business_id","issued_on");--> statement-breakpoint
CREATE INDEX "invoices_by_customer" ON "invoices" USING btree ("business_id","customer_id","seq");--> statement-breakpoint
CREATE INDEX "invoices_by_sequence" ON "invoices" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "invoices_by_status" ON "invoices" USING btree ("business_id","status","seq");--> statement-breakpoint
CREATE INDEX "invoices_unpaid_newest" ON "invoices" USING btree ("business_id","seq","due_on","total","paid","credited") WHERE status in ('issued', 'partly_paid');--> statement-breakpoint
CREATE INDEX "invoices_unpaid" ON "invoices" USING btree ("business_id","customer_id","seq") WHERE status in ('issued', 'partly_paid');--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id","business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_by_email" ON "memberships" USING btree ("invite_email","business_id");--> statement-breakpoint
CREATE INDEX "order_lines_by_product" ON "order_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE INDEX "orders_newest" ON "orders" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("business_id","status","seq");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("business_id","customer_id","seq");--> statement-breakpoint
CREATE INDEX "orders_by_source" ON "orders" USING btree ("business_id","source","seq");--> statement-breakpoint
CREATE INDEX "orders_by_creator" ON "orders" USING btree ("business_id","created_by","seq");--> statement-breakpoint
CREATE INDEX "orders_by_creator_and_time" ON "orders" USING btree ("business_id","created_by","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_change" ON "orders" USING btree ("business_id","changed_in");--> statement-breakpoint
CREATE INDEX "orders_by_time" ON "orders" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_creator_and_status" ON "orders" USING btree ("business_id","created_by","status","seq");--> statement-breakpoint
CREATE INDEX "orders_to_pack" ON "orders" USING btree ("business_id","seq") WHERE source = 'store' and status = 'confirmed';--> statement-breakpoint
CREATE INDEX "orders_cancelled_invoiced" ON "orders" USING btree ("business_id","invoice_id") WHERE status = 'cancelled' and invoice_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_number" ON "orders" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("business_id","seq") WHERE orders.status in ('draft', 'confirmed', 'scheduled', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_awaiting_invoice" ON "orders" USING btree ("business_id","seq") WHERE (orders.invoice_id is null and orders.replaces_order_id is null and orders.status in ('confirmed', 'scheduled', 'out_for_delivery', 'delivered'));--> statement-breakpoint
CREATE INDEX "orders_awaiting_invoice_by_customer" ON "orders" USING btree ("business_id","customer_id","seq") WHERE (orders.invoice_id is null and orders.replaces_order_id is null and orders.status in ('confirmed', 'scheduled', 'out_for_delivery', 'delivered'));--> statement-breakpoint
CREATE INDEX "orders_by_invoice" ON "orders" USING btree ("business_id","invoice_id") WHERE invoice_id is not null;--> statement-breakpoint
CREATE INDEX "allocations_by_payment" ON "allocations" USING btree ("business_id","payment_id");--> statement-breakpoint
CREATE INDEX "allocations_by_invoice" ON "allocations" USING btree ("business_id","invoice_id");--> statement-breakpoint
CREATE INDEX "payments_newest" ON "payments" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("business_id","at");--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("business_id","status","seq");--> statement-breakpoint
CREATE INDEX "payments_by_customer" ON "payments" USING btree ("business_id","customer_id","seq");--> statement-breakpoint
CREATE INDEX "payments_by_collector" ON "payments" USING btree ("business_id","collected_by","seq");--> statement-breakpoint
CREATE INDEX "payments_by_collectors_day" ON "payments" USING btree ("business_id","collected_by","at");--> statement-breakpoint
CREATE INDEX "payments_by_order" ON "payments" USING btree ("business_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "payments_by_invoice" ON "payments" USING btree ("business_id","invoice_id") WHERE invoice_id is not null;--> statement-breakpoint
CREATE INDEX "payments_by_reference" ON "payments" USING btree ("business_id","reference") WHERE reference is not null;--> statement-breakpoint
CREATE INDEX "payments_unused" ON "payments" USING btree ("business_id","customer_id","seq") WHERE unallocated > 0;--> statement-breakpoint
CREATE INDEX "payments_to_refund" ON "payments" USING btree ("business_id","seq") WHERE refund_due;--> statement-breakpoint
CREATE INDEX "refunds_newest" ON "refunds" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "refunds_by_customer" ON "refunds" USING btree ("business_id","customer_id","seq");--> statement-breakpoint
CREATE INDEX "refunds_uncovered" ON "refunds" USING btree ("business_id","customer_id") WHERE uncovered > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "products_by_sku" ON "products" USING btree ("business_id","sku_key") WHERE sku_key is not null;--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("business_id","archived","search_text","id");--> statement-breakpoint
CREATE INDEX "products_low" ON "products" USING btree ("business_id","search_text","id") WHERE low_on_stock;--> statement-breakpoint
CREATE INDEX "products_listed" ON "products" USING btree ("business_id","search_text","id") WHERE listed_in_store and not archived;--> statement-breakpoint
CREATE INDEX "products_listed_by_category" ON "products" USING btree ("business_id","category","search_text","id") WHERE listed_in_store and not archived;--> statement-breakpoint
CREATE INDEX "return_requests_newest" ON "return_requests" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "return_requests_by_status" ON "return_requests" USING btree ("business_id","status","seq");--> statement-breakpoint
CREATE INDEX "return_requests_by_customer" ON "return_requests" USING btree ("business_id","customer_id","order_id");--> statement-breakpoint
CREATE INDEX "return_requests_by_order" ON "return_requests" USING btree ("business_id","order_id");--> statement-breakpoint
CREATE INDEX "return_requests_by_replacement" ON "return_requests" USING btree ("business_id","replacement_order_id") WHERE replacement_order_id is not null;--> statement-breakpoint
CREATE INDEX "no_order_visits_by_person" ON "no_order_visits" USING btree ("business_id","user_id","at");--> statement-breakpoint
CREATE INDEX "routes_by_day" ON "routes" USING btree ("business_id","date","seq");--> statement-breakpoint
CREATE INDEX "routes_by_person" ON "routes" USING btree ("business_id","assigned_to","date","seq");--> statement-breakpoint
CREATE INDEX "routes_by_repeat" ON "routes" USING btree ("business_id","repeat_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_live" ON "shipments" USING btree ("business_id","order_id") WHERE withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "shipments_by_tracking_no" ON "shipments" USING btree ("business_id","tracking_no");--> statement-breakpoint
CREATE INDEX "shipments_by_customer" ON "shipments" USING btree ("business_id","customer_id","order_id");--> statement-breakpoint
CREATE INDEX "shipments_newest" ON "shipments" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "shipments_by_status" ON "shipments" USING btree ("business_id","status","seq") WHERE withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "standing_changes_by_order" ON "standing_changes" USING btree ("business_id","standing_order_id","until");--> statement-breakpoint
CREATE INDEX "standing_orders_by_state" ON "standing_orders" USING btree ("business_id","ended","seq");--> statement-breakpoint
CREATE INDEX "standing_orders_by_customer" ON "standing_orders" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "store_addresses_by_slug" ON "store_addresses" USING btree ("slug");--> statement-breakpoint
CREATE UNIQUE INDEX "store_orders_by_cart" ON "store_orders" USING btree ("business_id","cart_hash");--> statement-breakpoint
CREATE INDEX "store_orders_by_network" ON "store_orders" USING btree ("business_id","network_hash","created_at");--> statement-breakpoint
CREATE INDEX "store_orders_by_phone" ON "store_orders" USING btree ("business_id","phone","created_at");--> statement-breakpoint
CREATE INDEX "store_orders_awaiting_payment" ON "store_orders" USING btree ("pay_until") WHERE pay_until is not null;--> statement-breakpoint
CREATE INDEX "store_pictures_by_product" ON "store_pictures" USING btree ("business_id","product_id","position");--> statement-breakpoint
CREATE INDEX "duties_by_person" ON "duties" USING btree ("business_id","user_id","day");--> statement-breakpoint
CREATE INDEX "location_pings_by_age" ON "location_pings" USING btree ("at");--> statement-breakpoint
CREATE POLICY "own_business" ON "installed_apps" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "audit_entries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "businesses" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "card_links" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "gateway_keys" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "cash_collections" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "cash_handovers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "container_entries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "containers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "deposit_entries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "holdings" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "counters" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "credit_note_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "credit_notes" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "customer_prices" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "customers" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "deliveries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "late_reports" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "filed_months" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "invoice_settings" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "billed_items" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "invoice_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "invoices" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "ledger_entries" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "memberships" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "order_lines" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "orders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "allocations" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "payments" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "refunds" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "products" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "replays" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "return_requests" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "no_order_visits" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "route_repeats" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "routes" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "shipments" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_changes" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_orders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_runs" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "standing_settings" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_movements" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "store_addresses" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "store_orders" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "store_pictures" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "store_settings" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "duties" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_business" ON "location_pings" AS PERMISSIVE FOR ALL TO "pedhi_business" USING (business_id = (select nullif(current_setting('pedhi.business_id', true), '')::uuid));