alter table approvals
  drop constraint approvals_status_check,
  add constraint approvals_status_check check (status in (
    'draft', 'submitted', 'manager_approved', 'approved', 'rejected', 'reimbursed', 'paid', 'withdrawn'));
create unique index approvals_open_advance_idx on approvals (company_id, user_id)
  where subject_type = 'advance_request' and status in ('submitted', 'manager_approved', 'approved');

create table advance_requests (
  company_id uuid,
  id uuid,
  type text not null check (type in ('loan', 'advance')),
  amount_cents bigint not null check (amount_cents > 0),
  reason text not null,
  months integer not null check (months between 1 and 24),
  check (type = 'loan' or months = 1),
  primary key (company_id, id),
  foreign key (company_id, id) references approvals
);

create table instalments (
  company_id uuid,
  id uuid default gen_random_uuid(),
  request_id uuid not null,
  amount_cents bigint not null check (amount_cents > 0),
  -- Both months have the form YYYY-MM.
  due_month text collate "C" not null,
  original_due_month text collate "C" not null,
  recovered_at timestamptz,
  primary key (company_id, id),
  unique (company_id, request_id, due_month),
  foreign key (company_id, request_id) references advance_requests
);
create index instalments_due_idx on instalments (company_id, due_month) where recovered_at is null;

call isolate_by_company('advance_requests', 'instalments');
