ALTER TABLE "purchase_bills" ADD COLUMN "opening" boolean DEFAULT false NOT NULL;
