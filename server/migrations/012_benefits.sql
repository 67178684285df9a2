create table benefit_grants (
  company_id uuid,
  id uuid,
  sequence bigint generated always as identity,
  kind text not null,
  title text not null,
  audience text not null check (audience in ('person', 'department', 'company')),
  user_id uuid check ((user_id is not null) = (audience = 'person')),
  department text check ((department is not null) = (audience = 'department')),
  recipient_count integer not null,
  created_by uuid not null,
  created_at timestamptz not null,
  withdrawn_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, created_by) references users
);
create index on benefit_grants (company_id, sequence);

create table benefits (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null,
  grant_id uuid,
  kind text not null
    check (kind in ('agreement', 'meal_voucher', 'gift_voucher', 'bonus', 'subsidy', 'partner_deal')),
  title text not null,
  value_cents bigint check (value_cents >= 0),
  balance_cents bigint check (balance_cents >= 0),
  valid_until date,
  details text not null default '',
  updated_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, grant_id) references benefit_grants
);
create index on benefits (company_id, sequence);
create index on benefits (company_id, user_id, sequence);
create index on benefits (company_id, kind, sequence);
create index on benefits (company_id, grant_id, sequence) where grant_id is not null;

call isolate_by_company('benefit_grants', 'benefits');
