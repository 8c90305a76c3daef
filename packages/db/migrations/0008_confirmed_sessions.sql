CREATE TABLE "former_handles" (
	"handle_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kept_until" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "help_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"was_confirmed" boolean NOT NULL,
	"topic" text NOT NULL,
	"sealed_message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_phone" text,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "number_changes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_phone" text NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"ending" text NOT NULL,
	"used_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "pin_reset" json;--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "pin_trouble" json;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone_proved_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "renamed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "former_handles" ADD CONSTRAINT "former_handles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "number_changes" ADD CONSTRAINT "number_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_handles_user_id_index" ON "former_handles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "help_requests_user_id_index" ON "help_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "help_requests_open" ON "help_requests" USING btree ("id") WHERE "help_requests"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "notices_due_at_index" ON "notices" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "number_changes_due_at_index" ON "number_changes" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "ended_sessions_user_id_index" ON "ended_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ended_sessions_ended_at_index" ON "ended_sessions" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "wallets_resetting" ON "wallets" USING btree ("user_id") WHERE "wallets"."pin_reset" is not null;--> statement-breakpoint
-- Sessions from before confirmation count as confirmed.
update sessions set is_confirmed = true, used_at = created_at;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "used_at" SET NOT NULL;--> statement-breakpoint
update users set phone_proved_at = greatest(created_at,
  (select max(created_at) from sessions where user_id = users.id)) where phone is not null;--> statement-breakpoint
-- A reset used to replace the PIN at once. Now the earlier PIN stands until the wait is over.
update wallets set pin_hash = r.earlier_pin_hash, pin_reset = json_build_object(
    'pinHash', wallets.pin_hash, 'isBySupport', false, 'earlierHold', null,
    'sessionId', (select id from sessions where user_id = r.user_id and created_at = r.asker_since limit 1),
    'askedAt', to_char(r.asked_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'dueAt', to_char(r.held_until at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  from pin_resets r where r.user_id = wallets.user_id and wallets.pin_hash is not null;--> statement-breakpoint
insert into notices (id, user_id, kind, created_at, due_at)
  select gen_random_uuid(), user_id, 'pinReset', asked_at, asked_at from pin_resets where not is_sms_sent;--> statement-breakpoint
DROP TABLE "pin_resets";
