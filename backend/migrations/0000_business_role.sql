-- A business's transaction takes this role, which row-level security binds even when the server connects as a superuser.
-- Roles belong to the whole PostgreSQL server, so another database may have made it, even at this moment.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'pedhi_business') THEN
    CREATE ROLE pedhi_business NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE pedhi_business;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT pedhi_business TO current_user;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO pedhi_business;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO pedhi_business;
