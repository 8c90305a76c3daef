ALTER TABLE "wallets" DROP CONSTRAINT "wallets_not_negative";
--> statement-breakpoint
DROP INDEX "transactions_one_refund";
--> statement-breakpoint
DROP INDEX "transactions_payees";
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "reversed_amount" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "returned_amount" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "debt" json;
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "taken_from_id" uuid;
--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "owed" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "money_requests" ADD COLUMN "refunded_amount" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
update transactions set reversed_amount = amount, version = version + 1
where type in ('send', 'receipt') and status = 'reversed';
--> statement-breakpoint
-- Only the sending half of a send-back said what it returned.
update transactions half set refund_of_id = returned.pair_id, version = half.version + 1
from transactions back join transactions returned on returned.id = back.refund_of_id
where back.type = 'send' and half.id = back.pair_id;
--> statement-breakpoint
-- A payment whose send-back was reversed stands again.
update transactions t set version = t.version + 1,
  returned_amount = back.amount - back.reversed_amount,
  timeline = case back.status when 'reversed' then t.timeline else (t.timeline::jsonb || jsonb_build_object(
    'step', 'sent_back', 'amount', back.amount, 'at', back.timeline->0->>'at'))::json end
from transactions back where back.refund_of_id = t.id;
--> statement-breakpoint
alter table transactions drop column is_refunded;
--> statement-breakpoint
update money_requests r set refunded_amount = t.reversed_amount + t.returned_amount
from transactions t where t.id = r.send_id and t.reversed_amount + t.returned_amount > 0;
--> statement-breakpoint
update notifications n set once_key = 'request ' || r.id,
  event = case when r.status = 'open' then n.event
    when r.refunded_amount = r.amount then 'request.received.refunded'
    else 'request.received.' || r.status end
from money_requests r where n.event = 'request.received' and r.id = n.ref_id;
--> statement-breakpoint
CREATE INDEX "ledger_entries_statement" ON "ledger_entries" USING btree ("wallet_id","created_at") WHERE "ledger_entries"."wallet_id" is not null;
--> statement-breakpoint
CREATE INDEX "transactions_debts" ON "transactions" USING btree ("user_id") WHERE "transactions"."debt" is not null;
--> statement-breakpoint
CREATE INDEX "money_requests_open" ON "money_requests" USING btree ("expires_at") WHERE "money_requests"."status" = 'open';
--> statement-breakpoint
CREATE INDEX "money_requests_payment" ON "money_requests" USING btree ("send_id") WHERE "money_requests"."send_id" is not null;
--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_refund" ON "transactions" USING btree ("refund_of_id") WHERE "transactions"."refund_of_id" is not null and "transactions"."type" = 'send' and "transactions"."status" = 'completed';
--> statement-breakpoint
CREATE INDEX "transactions_payees" ON "transactions" USING btree ("user_id","counterparty_id","created_at") WHERE type = 'send' and status = 'completed' and refund_of_id is null and reversed_amount = 0 and returned_amount = 0;
--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_refunded_once" CHECK ("transactions"."reversed_amount" + "transactions"."returned_amount" <= "transactions"."amount");
--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_not_negative" CHECK ("wallets"."balance" >= 0 and "wallets"."reserved" >= 0 and "wallets"."owed" >= 0);
