CREATE TABLE "interest_posts" (
	"interest" text NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "interest_posts_interest_post_id_pk" PRIMARY KEY("interest","post_id")
);
--> statement-breakpoint
CREATE TABLE "post_terms" (
	"term" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "post_terms_term_created_at_post_id_pk" PRIMARY KEY("term","created_at","post_id")
);
--> statement-breakpoint
CREATE TABLE "search_backlog" (
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "search_backlog_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "follow_requests" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"is_due" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follow_requests_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "mutes" (
	"user_id" uuid NOT NULL,
	"muted_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "mutes_user_id_muted_id_kind_pk" PRIMARY KEY("user_id","muted_id","kind")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "comment_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_found_by_number" boolean;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "who_may_message" text DEFAULT 'everyone' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "who_may_comment" text DEFAULT 'everyone' NOT NULL;--> statement-breakpoint
ALTER TABLE "follow_requests" ADD CONSTRAINT "follow_requests_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_requests" ADD CONSTRAINT "follow_requests_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_muted_id_users_id_fk" FOREIGN KEY ("muted_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "post_terms_post_id_index" ON "post_terms" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "follow_requests_received" ON "follow_requests" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follow_requests_due" ON "follow_requests" USING btree ("followee_id") WHERE "follow_requests"."is_due";--> statement-breakpoint
CREATE INDEX "mutes_muted_id_index" ON "mutes" USING btree ("muted_id");--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("event","created_at") WHERE "notifications"."amount" is null;--> statement-breakpoint
alter table post_terms alter term type text collate "C";
--> statement-breakpoint
-- As before, plus every two words of the name as " ami diallo": three letters of one, then the
-- other. Those find a name from the starts of its words, in any order.
create or replace function search_terms_of(handle text, folded_name text) returns setof text
language sql immutable strict as $$
  with name as (select (array_remove(regexp_split_to_array(folded_name, '[ .,-]+'), ''))[:12] as words)
  select distinct left(term, 40) from (
    select handle as term
    union all select unnest(string_to_array(handle, '_'))
    union all select array_to_string(words[start:] || words[:start - 1], '')
      from name, generate_subscripts(words, 1) as start
    union all select one || other
      from name, unnest(words[:4]) as one, unnest(words[:4]) as other where one <> other
    union all select ' ' || left(one, 3) || ' ' || other
      from name, unnest(words) as one, unnest(words) as other where one <> other and length(one) >= 3
  ) terms where term <> ''
$$;
--> statement-breakpoint
-- The server finds the words, by the rule that it applies to new names and captions.
insert into search_backlog (kind, id)
  select 'member', id from users where handle is not null
  union all select 'post', id from posts where kind = 'post' and caption <> '';
--> statement-breakpoint
update notifications n set comment_id = c.id from comments c
  where n.event = 'post.commented'
    and (c.post_id, c.created_at, c.author_id) = (n.ref_id, n.created_at, n.actor_id);
--> statement-breakpoint
-- A post's likes become one alert: the newest, unread if any of them was.
with grouped as (
  select user_id, ref_id, max(id::text collate "C")::uuid as newest_id, bool_and(is_read) as is_read
  from notifications where event = 'post.liked' group by user_id, ref_id),
older as (
  delete from notifications n using grouped g
  where n.event = 'post.liked' and (n.user_id, n.ref_id) = (g.user_id, g.ref_id) and n.id <> g.newest_id)
update notifications n set once_key = 'post.liked ' || n.ref_id, is_read = g.is_read
  from grouped g where (n.user_id, n.id) = (g.user_id, g.newest_id);
