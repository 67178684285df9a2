create table rates (
  company_id uuid references companies,
  currency text,
  date date,
  rate numeric not null check (rate > 0),
  primary key (company_id, currency, date)
);

-- Shares its id with the record that is being approved.
create table approvals (
  company_id uuid,
  id uuid default gen_random_uuid(),
  subject_type text not null,
  user_id uuid not null,
  status text not null default 'draft'
    check (status in ('draft', 'submitted', 'manager_approved', 'approved', 'rejected', 'reimbursed')),
  version integer not null default 1,
  flags text[] not null default '{}',
  -- The owner's manager at the time of the first decision, who can still read the request afterwards.
  reviewer_id uuid,
  decided_by uuid,
  reject_reason text,
  submitted_at timestamptz,
  updated_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, reviewer_id) references users,
  foreign key (company_id, decided_by) references users
);
create index on approvals (company_id, user_id, subject_type, updated_at, id);
create index on approvals (company_id, reviewer_id, subject_type, updated_at, id) where reviewer_id is not null;
create index approvals_in_review_idx on approvals (company_id, subject_type, submitted_at, id)
  where status in ('submitted', 'manager_approved');
create index approvals_open_by_user_idx on approvals (company_id, user_id, status)
  where status in ('draft', 'submitted', 'manager_approved', 'approved', 'rejected');
create index approvals_to_pay_idx on approvals (company_id, subject_type, submitted_at, id)
  where status = 'approved';
create index approvals_decided_idx on approvals (company_id, subject_type, updated_at, id)
  where decided_by is not null;

create table approval_steps (
  company_id uuid,
  approval_id uuid,
  sequence bigint generated always as identity,
  kind text not null,
  actor_id uuid not null,
  reason text,
  created_at timestamptz not null,
  primary key (company_id, approval_id, sequence),
  foreign key (company_id, approval_id) references approvals on delete cascade,
  foreign key (company_id, actor_id) references users
);

create table expense_reports (
  company_id uuid,
  id uuid,
  -- Empty when the report is named after its dates.
  title text not null,
  total_cents bigint not null default 0,
  reimbursable_cents bigint not null default 0,
  line_count integer not null default 0,
  first_date date not null default 'epoch',
  last_date date not null default 'epoch',
  primary key (company_id, id),
  foreign key (company_id, id) references approvals on delete cascade
);

create table expense_lines (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null,
  report_id uuid,
  date date not null,
  merchant text not null,
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  category text not null check (category in ('travel', 'meal', 'lodging', 'fuel', 'other')),
  receipt_id uuid,
  note text not null,
  vat_cents bigint check (vat_cents >= 0),
  paid_with text not null check (paid_with in ('own', 'card')),
  charged_cents bigint check (charged_cents > 0),
  -- The reference rate at the time of saving, so later rates change nothing.
  reference_rate jsonb,
  converted_cents bigint,
  rate numeric,
  rate_source text,
  rate_flag text,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, report_id) references expense_reports,
  foreign key (company_id, receipt_id) references files
);
create index on expense_lines (company_id, user_id, date, sequence);
create index expense_lines_unreported_idx on expense_lines (company_id, user_id, date, sequence)
  where report_id is null;
create index on expense_lines (company_id, report_id) where report_id is not null;
create index on expense_lines (company_id, receipt_id) where receipt_id is not null;

call isolate_by_company('rates', 'approvals', 'approval_steps', 'expense_reports', 'expense_lines');
