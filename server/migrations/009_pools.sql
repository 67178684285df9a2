create table pools (
  company_id uuid,
  id uuid default gen_random_uuid(),
  owner_id uuid not null,
  title text not null,
  description text not null default '',
  goal_cents bigint not null check (goal_cents > 0),
  collected_cents bigint not null default 0,
  contributor_count integer not null default 0,
  deadline date not null,
  -- Set only when the owner closes the pool.
  closed_on date,
  end_date date not null generated always as (coalesce(closed_on, deadline)) stored,
  recipient_id uuid,
  hidden boolean not null default false check (not hidden or recipient_id is not null),
  payment_instructions text not null default '',
  primary key (company_id, id),
  foreign key (company_id, owner_id) references users,
  foreign key (company_id, recipient_id) references users
);
create index on pools (company_id, end_date, id);
create index on pools (company_id, owner_id);

create table contributions (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  pool_id uuid not null,
  user_id uuid not null,
  amount_cents bigint not null check (amount_cents > 0),
  message text not null default '',
  method text not null check (method in ('provider', 'direct')),
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  payment_ref text,
  -- When to repeat the call to the provider. Null once it has answered, and for a direct contribution.
  retry_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, pool_id) references pools,
  foreign key (company_id, user_id) references users
);
create index on contributions (company_id, pool_id, sequence);
create index on contributions (company_id, user_id, pool_id);
create index contributions_to_confirm_idx on contributions (company_id, pool_id)
  where status = 'pending' and method = 'direct';
create index on contributions (company_id, retry_at) where retry_at is not null;

call isolate_by_company('pools', 'contributions');
