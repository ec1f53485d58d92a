ALTER TABLE "audit_entries" ADD COLUMN "actor_name" text;--> statement-breakpoint
UPDATE audit_entries SET actor_name = memberships.name FROM memberships
WHERE memberships.business_id = audit_entries.business_id AND memberships.user_id = audit_entries.actor_id;
