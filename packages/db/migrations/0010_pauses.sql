CREATE TABLE "channel_health" (
	"scope" text PRIMARY KEY NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"member_id" uuid,
	"cause" text DEFAULT '' NOT NULL,
	"is_float" boolean DEFAULT false NOT NULL,
	"failed_at" timestamp (3) with time zone,
	"balance" bigint,
	"balance_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pauses" (
	"scope" text NOT NULL,
	"cause" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pauses_scope_cause_pk" PRIMARY KEY("scope","cause")
);
--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "failure_cause" text;