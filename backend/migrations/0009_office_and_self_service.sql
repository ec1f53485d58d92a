ALTER TABLE "purchase_bills" ADD COLUMN "opening" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "customer_links" ADD COLUMN "basket" jsonb;
--> statement-breakpoint
ALTER TABLE "standing_changes" ADD COLUMN "by_customer" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "standing_lines" ADD COLUMN "every_other_day_from" date;
