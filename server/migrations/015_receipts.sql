create table receipt_readings (
  company_id uuid,
  file_id uuid,
  user_id uuid not null,
  status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
  attempt_count integer not null default 0,
  lease_expires_at timestamptz,
  amount_cents bigint,
  currency text,
  date date,
  merchant text,
  vat_cents bigint,
  created_at timestamptz not null,
  primary key (company_id, file_id),
  foreign key (company_id, file_id) references files on delete cascade,
  foreign key (company_id, user_id) references users
);
create index on receipt_readings (company_id, created_at) where status = 'pending';
create index on receipt_readings (company_id, user_id, status);

call isolate_by_company('receipt_readings');
