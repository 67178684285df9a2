alter table files add content_hash bytea generated always as (sha256(bytes)) stored;
create index on files (company_id, content_hash);

alter table expense_lines
  -- The folded merchant. Row-level security hides expression indexes.
  add merchant_key text collate "C" not null default '',
  -- The fields that came from the receipt's reading. Empty once the owner has saved the line.
  add read_fields text[] not null default '{}',
  add trip_origin text,
  add trip_destination text,
  add trip_distance_km numeric check (trip_distance_km > 0),
  -- The company's rate per kilometre when the line was created, so later rates change nothing.
  add mileage_rate numeric,
  add check (num_nonnulls(trip_origin, trip_destination, trip_distance_km, mileage_rate) in (0, 4)),
  add check (mileage_rate is null or (category = 'travel' and paid_with = 'own'));
update expense_lines set merchant_key = lower(merchant);
create index on expense_lines (company_id, merchant_key, date, amount_cents);
create index on expense_lines (company_id, merchant_key, sequence);

-- A receipt that has no line yet. The line takes its id.
create table unfiled_receipts (
  company_id uuid,
  id uuid,
  sequence bigint generated always as identity,
  user_id uuid not null,
  receipt_id uuid not null,
  status text not null default 'reading' check (status in ('reading', 'incomplete')),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, receipt_id) references files
);
create index on unfiled_receipts (company_id, user_id, sequence);
create index on unfiled_receipts (company_id, receipt_id);
create index on unfiled_receipts (company_id, sequence) where status = 'reading';

-- The reminder that was sent for a request's current step.
create table approval_reminders (
  company_id uuid,
  approval_id uuid,
  version integer not null,
  -- The owner's active manager at that time.
  manager_id uuid,
  primary key (company_id, approval_id),
  foreign key (company_id, approval_id) references approvals on delete cascade
);

-- The charges that their holder has been reminded of.
create table charge_reminders (
  company_id uuid,
  card_transaction_id uuid,
  primary key (company_id, card_transaction_id),
  foreign key (company_id, card_transaction_id) references card_transactions on delete cascade
);

call isolate_by_company('unfiled_receipts', 'approval_reminders', 'charge_reminders');
