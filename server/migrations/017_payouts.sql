alter table companies add iban text;

create table bank_details (
  company_id uuid,
  user_id uuid,
  iban text not null,
  holder_name text not null,
  version integer not null default 1,
  -- The latest version that a confirmed run transferred money to. A later version is flagged.
  paid_version integer not null default 0,
  changed_at timestamptz not null,
  -- Null once the change has been mailed to the user.
  mail_due_at timestamptz,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users
);
create index on bank_details (company_id, mail_due_at) where mail_due_at is not null;

-- Holds only the account numbers that HR has changed from their defaults.
create table journal_accounts (
  company_id uuid references companies,
  account text,
  number text not null,
  primary key (company_id, account)
);

create table payout_runs (
  company_id uuid,
  id uuid,
  number integer not null,
  status text not null default 'open' check (status in ('open', 'confirmed', 'cancelled')),
  execution_date date not null,
  -- YYYY-MM. Null when the run closes no pay month.
  pay_month text collate "C",
  transfer_cents bigint not null,
  payroll_cents bigint not null,
  deduction_cents bigint not null,
  item_count integer not null,
  payee_count integer not null,
  created_by uuid not null,
  created_at timestamptz not null,
  -- The first download of each file that moves money.
  bank_file_downloaded_at timestamptz,
  payroll_sheet_downloaded_at timestamptz,
  closed_by uuid,
  closed_at timestamptz,
  primary key (company_id, id),
  unique (company_id, number),
  foreign key (company_id, created_by) references users,
  foreign key (company_id, closed_by) references users
);
create unique index on payout_runs (company_id, pay_month) where status <> 'cancelled';

create table payout_payees (
  company_id uuid,
  run_id uuid,
  sequence integer,
  user_id uuid not null,
  -- The three are null when the user had no bank details.
  masked_iban text,
  holder_name text,
  bank_details_version integer,
  transfer_cents bigint not null,
  payroll_cents bigint not null,
  deduction_cents bigint not null,
  flags text[] not null,
  items jsonb not null,
  primary key (company_id, run_id, sequence),
  unique (company_id, user_id, run_id),
  foreign key (company_id, run_id) references payout_runs,
  foreign key (company_id, user_id) references users
);

-- What each run credited to the card account for an expense line or a refund, so that a later run posts
-- only the difference.
create table payout_card_postings (
  company_id uuid,
  source_id uuid,
  run_id uuid,
  amount_cents bigint not null,
  primary key (company_id, source_id, run_id),
  foreign key (company_id, run_id) references payout_runs
);

-- Everything that a run's files are rendered from, as JSON text.
create table payout_snapshots (
  company_id uuid,
  run_id uuid,
  content text not null,
  primary key (company_id, run_id),
  foreign key (company_id, run_id) references payout_runs
);

-- A file is stored at its first download, so neither the clock nor an upgrade changes its bytes.
create table payout_files (
  company_id uuid,
  run_id uuid,
  kind text check (kind in ('sepa', 'payroll', 'journal')),
  format text check (format in ('xml', 'csv', 'xlsx')),
  file_name text not null,
  content_type text not null,
  bytes bytea not null,
  primary key (company_id, run_id, kind, format),
  foreign key (company_id, run_id) references payout_runs
);

create trigger append_only before update or delete or truncate on payout_payees
  execute function reject_modification();
create trigger append_only before update or delete or truncate on payout_card_postings
  execute function reject_modification();
create trigger append_only before update or delete or truncate on payout_snapshots
  execute function reject_modification();
create trigger append_only before update or delete or truncate on payout_files
  execute function reject_modification();

-- payout_run_id names the open run that has reserved the row. Nothing else can pay or recover it meanwhile.
alter table approvals
  add payout_run_id uuid,
  add foreign key (company_id, payout_run_id) references payout_runs,
  add constraint approvals_reservation_check check (payout_run_id is null or status = 'approved');
create index on approvals (company_id, payout_run_id) where payout_run_id is not null;

alter table instalments
  add payout_run_id uuid,
  add foreign key (company_id, payout_run_id) references payout_runs,
  add constraint instalments_reservation_check check (payout_run_id is null or recovered_at is null);
create index on instalments (company_id, payout_run_id) where payout_run_id is not null;

create index card_transactions_refund_idx on card_transactions (company_id, id) where kind = 'refund';

call isolate_by_company(
  'bank_details', 'journal_accounts', 'payout_runs', 'payout_payees', 'payout_card_postings',
  'payout_snapshots', 'payout_files');
