-- History is only ever added to.
REVOKE UPDATE, DELETE ON stock_movements, ledger_entries, allocations, audit_entries, cash_handovers, container_entries,
  deposit_entries, invoices, invoice_lines, credit_notes, credit_note_lines FROM pedhi_business;
--> statement-breakpoint
REVOKE DELETE ON businesses, memberships, orders, deliveries, late_reports, payments, refunds, card_links,
  cash_collections, holdings FROM pedhi_business;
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
--> statement-breakpoint
CREATE TRIGGER stamp_change BEFORE UPDATE ON orders FOR EACH ROW EXECUTE FUNCTION stamp_change();
