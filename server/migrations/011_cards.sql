create table cards (
  company_id uuid,
  id uuid default gen_random_uuid(),
  user_id uuid not null,
  last4 text not null check (last4 ~ '^[0-9]{4}$'),
  support_phone text,
  -- The sum of the card's ledger entries, maintained by the trigger below.
  balance_cents bigint not null default 0,
  -- What the issuer last confirmed.
  status text not null default 'active' check (status in ('active', 'frozen')),
  -- Who requested the freeze. Null when the requested status is active.
  frozen_by text check (frozen_by in ('holder', 'hr')),
  -- Null once the issuer has confirmed the requested status; in the future while a call is in flight.
  sync_due_at timestamptz,
  -- The date of the latest imported statement row.
  statement_date date,
  created_by uuid not null,
  primary key (company_id, id),
  unique (company_id, user_id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, created_by) references users
);
create index on cards (company_id, sync_due_at) where sync_due_at is not null;

create table card_transactions (
  company_id uuid,
  id uuid default gen_random_uuid(),
  card_id uuid not null,
  external_id text not null,
  source text not null check (source in ('issuer', 'statement')),
  kind text not null check (kind in ('purchase', 'refund')),
  status text not null check (status in ('pending', 'settled', 'declined', 'reversed')),
  decline_reason text check (decline_reason in ('card_frozen', 'insufficient_funds', 'other')),
  merchant text not null,
  amount_cents bigint not null check (amount_cents >= 0),
  currency text not null,
  billed_cents bigint not null check (billed_cents >= 0),
  -- The time of the earliest event, and its date in the company's time zone.
  at timestamptz not null,
  date date not null,
  -- The time of the event that set the status and the amounts.
  status_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, card_id, external_id, kind),
  foreign key (company_id, card_id) references cards
);
create index on card_transactions (company_id, card_id, date, at, id);

create table card_ledger_entries (
  company_id uuid,
  id uuid default gen_random_uuid(),
  card_id uuid not null,
  amount_cents bigint not null check (amount_cents <> 0),
  -- An entry comes from a transaction, or is a top-up by created_by.
  transaction_id uuid,
  created_by uuid,
  created_at timestamptz not null,
  primary key (company_id, id),
  check (num_nonnulls(transaction_id, created_by) = 1),
  foreign key (company_id, card_id) references cards,
  foreign key (company_id, transaction_id) references card_transactions,
  foreign key (company_id, created_by) references users
);

create trigger append_only before update or delete or truncate on card_ledger_entries
  execute function reject_modification();

create function update_card_balances() returns trigger language plpgsql as $$
begin
  update cards set balance_cents = balance_cents + totals.amount_cents
  from (select card_id, sum(amount_cents) as amount_cents from new_entries group by card_id) as totals
  where cards.id = totals.card_id;
  return null;
end $$;

create trigger update_balances after insert on card_ledger_entries
  referencing new table as new_entries execute function update_card_balances();

alter table expense_lines
  add card_transaction_id uuid,
  add foreign key (company_id, card_transaction_id) references card_transactions,
  add check (card_transaction_id is null or paid_with = 'card');
create unique index on expense_lines (company_id, card_transaction_id) where card_transaction_id is not null;

call isolate_by_company('cards', 'card_transactions', 'card_ledger_entries');
