ALTER TABLE "posts" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "money_requests" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
create function raise_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;
--> statement-breakpoint
-- Opening the app changes only active_at, which no reply shows.
create trigger users_versioned before update on users
  for each row when (old.active_at = new.active_at) execute function raise_version();
--> statement-breakpoint
create trigger posts_versioned before update on posts for each row execute function raise_version();
--> statement-breakpoint
create trigger money_requests_versioned before update on money_requests
  for each row execute function raise_version();
