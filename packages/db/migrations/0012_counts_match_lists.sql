-- A block now removes each member's comments from the other's posts. Earlier ones are hidden.
with hidden as (
  update comments set status = 'hidden' from posts p
  where comments.status = 'visible' and p.id = comments.post_id and (comments.author_id, p.author_id) in (
    select blocker_id, blocked_id from blocks union select blocked_id, blocker_id from blocks)
  returning post_id)
update posts set comment_count = comment_count - tally.total
from (select post_id, count(*) as total from hidden group by 1) tally where id = tally.post_id;--> statement-breakpoint
-- Counts now leave suspended members out, as lists always did.
update posts set like_count = like_count - tally.likes, comment_count = comment_count - tally.comments
from (
  select post_id, sum(liked) as likes, sum(commented) as comments from (
    select post_id, user_id, 1 as liked, 0 as commented from likes
    union all select post_id, author_id, 0, 1 from comments where status = 'visible') marks
  where user_id in (select id from users where status = 'suspended') group by 1) tally
where id = tally.post_id;
