-- History is only ever added to.
REVOKE UPDATE, DELETE ON stock_movements, ledger_entries, audit_entries, invoices, invoice_lines, credit_notes, credit_note_lines FROM pedhi_business;
--> statement-breakpoint
REVOKE DELETE ON businesses, memberships, orders, deliveries, payments FROM pedhi_business;
--> statement-breakpoint
-- An issued invoice can be paid, credited and cancelled, and never edited.
GRANT UPDATE (status, paid, credited, cancelled_at, cancel_reason) ON invoices TO pedhi_business;
--> statement-breakpoint
GRANT UPDATE (cancelled) ON invoice_lines TO pedhi_business;
--> statement-breakpoint
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in := pg_current_xact_id()::text::bigint;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_change BEFORE UPDATE ON products FOR EACH ROW EXECUTE FUNCTION stamp_change();
--> statement-breakpoint
CREATE TRIGGER stamp_change BEFORE UPDATE ON customers FOR EACH ROW EXECUTE FUNCTION stamp_change();
