CREATE TABLE "erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pin_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"earlier_pin_hash" text NOT NULL,
	"asker_since" timestamp (3) with time zone NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"held_until" timestamp (3) with time zone NOT NULL,
	"is_sms_sent" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sms_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"first_id" uuid NOT NULL,
	"second_id" uuid NOT NULL,
	"last_seq" integer NOT NULL,
	CONSTRAINT "conversations_firstId_secondId_unique" UNIQUE("first_id","second_id"),
	CONSTRAINT "conversations_ordered_pair" CHECK ("conversations"."first_id" < "conversations"."second_id")
);
--> statement-breakpoint
CREATE TABLE "inbox_rows" (
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer NOT NULL,
	CONSTRAINT "inbox_rows_user_id_peer_id_pk" PRIMARY KEY("user_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"type" text NOT NULL,
	"sealed_text" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_conversationId_seq_unique" UNIQUE("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"transaction_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"sealed_message" text,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "feed_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"post_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "popular_posts" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"like_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cancelled_attempts" (
	"user_id" uuid NOT NULL,
	"attempt_key" uuid NOT NULL,
	CONSTRAINT "cancelled_attempts_user_id_attempt_key_pk" PRIMARY KEY("user_id","attempt_key")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"transaction_id" uuid NOT NULL,
	"wallet_id" uuid,
	"house_account" text,
	"delta" integer NOT NULL,
	"balance_after" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_one_account" CHECK (("ledger_entries"."wallet_id" is null) <> ("ledger_entries"."house_account" is null))
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"amount" integer NOT NULL,
	"reference" text NOT NULL,
	"attempt_key" uuid,
	"counterparty_id" uuid,
	"pair_id" uuid,
	"refund_of_id" uuid,
	"is_refunded" boolean NOT NULL,
	"method_id" uuid,
	"method_kind" text,
	"method_last_digits" text,
	"provider_id" text,
	"provider_ref" text,
	"sealed_note" text,
	"next_step" json,
	"failure_reason" text,
	"dispute_state" text,
	"balance_after" integer,
	"timeline" json NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"version" integer NOT NULL,
	CONSTRAINT "transactions_amount_positive" CHECK ("transactions"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" integer DEFAULT 0 NOT NULL,
	"reserved" integer DEFAULT 0 NOT NULL,
	"spent_by_day" json DEFAULT '{}'::json NOT NULL,
	"leaving_by_day" json DEFAULT '{}'::json NOT NULL,
	"pin_hash" text,
	"pin_fail_count" integer DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	"outgoing_held_until" timestamp (3) with time zone,
	"version" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallets_not_negative" CHECK ("wallets"."balance" >= 0 and "wallets"."reserved" >= 0)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"type" text NOT NULL,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"duration_sec" integer,
	"size_bytes" integer NOT NULL,
	"variants" jsonb NOT NULL,
	"placeholder" text,
	"alt_text" text DEFAULT '' NOT NULL,
	"file_name" text,
	"owner_type" text,
	"owner_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"purge_at" timestamp (3) with time zone,
	"compact_at" timestamp (3) with time zone,
	"compact_attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_owned_or_swept" CHECK (("media"."owner_id" is null) <> ("media"."purge_at" is null))
);
--> statement-breakpoint
CREATE TABLE "linked_methods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"card_provider_id" text,
	"card_brand" text,
	"sealed_account" text NOT NULL,
	"account_digest" text NOT NULL,
	"last_digits" text NOT NULL,
	"sealed_holder_name" text NOT NULL,
	"is_verified" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "method_drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sealed_facts" text NOT NULL,
	"method_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"event" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"actor_id" uuid,
	"amount" integer,
	"once_key" text,
	"is_read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "dismissals" (
	"user_id" uuid NOT NULL,
	"dismissed_id" uuid NOT NULL,
	CONSTRAINT "dismissals_user_id_dismissed_id_pk" PRIMARY KEY("user_id","dismissed_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"is_mutual" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_not_self" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"user_id" uuid NOT NULL,
	"term" text NOT NULL,
	CONSTRAINT "search_terms_user_id_term_pk" PRIMARY KEY("user_id","term")
);
--> statement-breakpoint
CREATE TABLE "suggestion_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"client_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"audience" text DEFAULT 'everyone' NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"client_id" uuid,
	"caption" text DEFAULT '' NOT NULL,
	CONSTRAINT "posts_stories_expire" CHECK (("posts"."kind" = 'story') = ("posts"."expires_at" is not null)),
	CONSTRAINT "posts_counts" CHECK ("posts"."like_count" >= 0 and "posts"."comment_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "story_views" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "story_views_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text DEFAULT '' NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "money_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"requester_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"attempt_key" uuid NOT NULL,
	"amount" integer NOT NULL,
	"sealed_note" text,
	"status" text NOT NULL,
	"send_id" uuid,
	"receipt_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "money_requests_paid" CHECK (("money_requests"."status" = 'paid') = ("money_requests"."send_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "stand_in_orders" (
	"reference" uuid PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"sealed_request" text NOT NULL,
	"sealed_ending" text,
	"ends_at" timestamp (3) with time zone,
	"call_back_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stand_in_scripts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"script" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid,
	"sealed_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"sealed_totp_secret" text NOT NULL,
	"last_totp_step" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "operators_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"transaction_id" uuid NOT NULL,
	"action" text NOT NULL,
	"sealed_reason" text NOT NULL,
	"state" text NOT NULL,
	"proposer_id" uuid NOT NULL,
	"decider_id" uuid,
	CONSTRAINT "proposals_two_operators" CHECK ("proposals"."state" <> 'approved' or ("proposals"."decider_id" <> "proposals"."proposer_id") is true)
);
--> statement-breakpoint
CREATE TABLE "job_turns" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stamps" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"transaction_id" uuid PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"reference" uuid NOT NULL,
	"sealed_account" text NOT NULL,
	"account_digest" text NOT NULL,
	"sealed_memo" text,
	"sealed_code" text,
	"alias_digest" text,
	"submissions" integer DEFAULT 0 NOT NULL,
	"verdict" text,
	"doubt" text,
	"closed_at" timestamp (3) with time zone,
	"is_closed_by_hand" boolean DEFAULT false NOT NULL,
	"suspense" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"leased_until" timestamp (3) with time zone,
	"is_hinted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "transfers_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"handle" text,
	"display_name" text DEFAULT '' NOT NULL,
	"folded_name" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_key" uuid,
	"interest_mask" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"friend_count" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_format" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$')
);
--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_resets" ADD CONSTRAINT "pin_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_id_users_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_id_users_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_rows" ADD CONSTRAINT "inbox_rows_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancelled_attempts" ADD CONSTRAINT "cancelled_attempts_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_methods" ADD CONSTRAINT "linked_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "method_drafts" ADD CONSTRAINT "method_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_dismissed_id_users_id_fk" FOREIGN KEY ("dismissed_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_requests" ADD CONSTRAINT "money_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_requests" ADD CONSTRAINT "money_requests_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_log" ADD CONSTRAINT "operator_log_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_proposer_id_operators_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_decider_id_operators_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "erasures_due_at_index" ON "erasures" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "pin_resets_held_until_index" ON "pin_resets" USING btree ("held_until");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inbox_rows_user_id_last_message_at_conversation_id_index" ON "inbox_rows" USING btree ("user_id","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "inbox_rows_conversation_id_index" ON "inbox_rows" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "inbox_rows_unread" ON "inbox_rows" USING btree ("user_id") WHERE "inbox_rows"."unread_count" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "disputes_one_open" ON "disputes" USING btree ("transaction_id") WHERE "disputes"."state" = 'open';--> statement-breakpoint
CREATE INDEX "disputes_transaction_id_index" ON "disputes" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "disputes_user_id_index" ON "disputes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "disputes_queue" ON "disputes" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "feed_orders_user_id_created_at_index" ON "feed_orders" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_per_key" ON "transactions" USING btree ("user_id","attempt_key") WHERE "transactions"."attempt_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_refund" ON "transactions" USING btree ("refund_of_id") WHERE "transactions"."refund_of_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_history" ON "transactions" USING btree ("user_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "transactions_payees" ON "transactions" USING btree ("user_id","counterparty_id","created_at") WHERE "transactions"."type" = 'send';--> statement-breakpoint
CREATE INDEX "transactions_under_way" ON "transactions" USING btree ("user_id") WHERE "transactions"."status" in ('pending', 'processing');--> statement-breakpoint
CREATE INDEX "transactions_reference" ON "transactions" USING btree ("reference") WHERE "transactions"."type" <> 'receipt';--> statement-breakpoint
CREATE INDEX "media_owner_id_position_index" ON "media" USING btree ("owner_id","position");--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_purge_at_index" ON "media" USING btree ("purge_at") WHERE "media"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "media_compact_at_index" ON "media" USING btree ("compact_at") WHERE "media"."compact_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "linked_methods_once" ON "linked_methods" USING btree ("user_id","account_digest");--> statement-breakpoint
CREATE INDEX "method_drafts_expires_at_index" ON "method_drafts" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","once_key") WHERE "notifications"."once_key" is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "dismissals_dismissed_id_index" ON "dismissals" USING btree ("dismissed_id");--> statement-breakpoint
CREATE INDEX "follows_followers" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_following" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_friends" ON "follows" USING btree ("follower_id","created_at","followee_id") WHERE "follows"."is_mutual";--> statement-breakpoint
CREATE INDEX "search_terms_term_user_id_index" ON "search_terms" USING btree ("term","user_id");--> statement-breakpoint
CREATE INDEX "suggestion_lists_created_at_index" ON "suggestion_lists" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "comments_once" ON "comments" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "likes_post_id_created_at_user_id_index" ON "likes" USING btree ("post_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_kind_created_at_id_index" ON "posts" USING btree ("author_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_newest_public" ON "posts" USING btree ("created_at") WHERE "posts"."kind" = 'post' and "posts"."status" = 'visible' and "posts"."audience" = 'everyone';--> statement-breakpoint
CREATE INDEX "posts_stories_kept" ON "posts" USING btree ("expires_at") WHERE "posts"."kind" = 'story' and "posts"."status" <> 'deleted';--> statement-breakpoint
CREATE UNIQUE INDEX "posts_once" ON "posts" USING btree ("author_id","client_id") WHERE "posts"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "story_views_post_id_created_at_user_id_index" ON "story_views" USING btree ("post_id","created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("target_id","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("target_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "money_requests_one_per_key" ON "money_requests" USING btree ("requester_id","attempt_key");--> statement-breakpoint
CREATE INDEX "money_requests_made" ON "money_requests" USING btree ("requester_id","created_at","id");--> statement-breakpoint
CREATE INDEX "money_requests_received" ON "money_requests" USING btree ("payer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stand_in_orders_call_back_at_index" ON "stand_in_orders" USING btree ("call_back_at") WHERE "stand_in_orders"."call_back_at" is not null;--> statement-breakpoint
CREATE INDEX "operator_log_target_id_id_index" ON "operator_log" USING btree ("target_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "proposals_one_pending" ON "proposals" USING btree ("transaction_id") WHERE "proposals"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "quotas_resets_at_index" ON "quotas" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "transfers_due" ON "transfers" USING btree ("provider_id","due_at") WHERE "transfers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "transfers_unanswered" ON "transfers" USING btree ("account_digest") WHERE "transfers"."verdict" is null and "transfers"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "transfers_alias" ON "transfers" USING btree ("alias_digest") WHERE "transfers"."alias_digest" is not null;--> statement-breakpoint
CREATE INDEX "transfers_in_suspense" ON "transfers" USING btree ("transaction_id") WHERE "transfers"."suspense" <> 0;--> statement-breakpoint
CREATE INDEX "users_recently_active" ON "users" USING btree ("active_at","id","interest_mask");--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("id") WHERE "users"."status" = 'suspended';