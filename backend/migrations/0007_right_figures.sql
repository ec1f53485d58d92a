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
CREATE UNIQUE INDEX "invoices_by_replaced" ON "invoices" USING btree ("business_id","replaces_invoice_id") WHERE replaces_invoice_id is not null;
