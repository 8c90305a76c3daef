CREATE TABLE "recent_posts" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"like_count" integer NOT NULL,
	"is_for_friends" boolean NOT NULL,
	"is_story" boolean NOT NULL
);
--> statement-breakpoint
CREATE INDEX "recent_posts_of_author" ON "recent_posts" USING btree ("author_id","created_at","post_id","like_count","is_for_friends") WHERE not "recent_posts"."is_story";--> statement-breakpoint
CREATE INDEX "recent_stories_of_author" ON "recent_posts" USING btree ("author_id","created_at") WHERE "recent_posts"."is_story";--> statement-breakpoint
CREATE INDEX "suggestion_lists_user_id_created_at_index" ON "suggestion_lists" USING btree ("user_id","created_at");--> statement-breakpoint
create function copy_to_recent_posts() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' or new.status <> 'visible' then
    delete from recent_posts where post_id = old.id;
  else
    insert into recent_posts (post_id, author_id, created_at, like_count, is_for_friends, is_story)
    values (new.id, new.author_id, new.created_at, new.like_count, new.audience <> 'everyone', new.kind = 'story')
    on conflict (post_id) do update set created_at = excluded.created_at,
      like_count = excluded.like_count, is_for_friends = excluded.is_for_friends;
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger posts_copied after insert or delete or update of status, audience, like_count, created_at
  on posts for each row execute function copy_to_recent_posts();
--> statement-breakpoint
insert into recent_posts (post_id, author_id, created_at, like_count, is_for_friends, is_story)
select id, author_id, created_at, like_count, audience <> 'everyone', kind = 'story' from posts
where status = 'visible'
  and created_at >= least(now(), (select max(created_at) from posts)) - interval '8 days'
order by created_at;
--> statement-breakpoint
-- An index answers alone only for pages that have been vacuumed since their last like.
alter table recent_posts set (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
--> statement-breakpoint
analyze recent_posts;
