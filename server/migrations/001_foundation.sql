create function current_company_id() returns uuid language sql stable
  return nullif(current_setting('app.company_id', true), '')::uuid;

-- The migrator forces row-level security on every table that enables it.
-- The subquery hides the company from the planner, so a cached plan is not tuned to the smallest one.
create procedure isolate_by_company(variadic table_names regclass[]) language plpgsql as $$
declare
  table_name regclass;
begin
  foreach table_name in array table_names loop
    execute format('alter table %s alter company_id set default current_company_id()', table_name);
    execute format('alter table %s enable row level security', table_name);
    execute format(
      'create policy company_isolation on %s using (company_id = (select current_company_id()))', table_name);
  end loop;
end $$;

-- Has no policy: sign-in and jobs read it before a company is selected.
create table company_domains (
  id uuid primary key,
  domain text not null unique
);

create table companies (
  company_id uuid primary key references company_domains,
  name text not null,
  currency text not null,
  time_zone text not null,
  max_line_cents bigint not null,
  receipt_threshold_cents bigint not null,
  loan_ceiling_cents bigint not null,
  min_contribution_cents bigint not null,
  max_contribution_cents bigint not null
);

create table users (
  company_id uuid references companies,
  id uuid default gen_random_uuid(),
  name text not null,
  email text not null,
  role text not null default 'employee' check (role in ('employee', 'manager', 'hr')),
  department text not null default '',
  -- The folded name, address and department. Row-level security hides expression indexes.
  search_text text collate "C" not null,
  manager_id uuid check (manager_id <> id),
  photo_id uuid,
  phone text,
  monthly_net_salary_cents bigint check (monthly_net_salary_cents >= 0),
  active boolean not null default true,
  language text not null default 'en',
  push_enabled boolean not null default true,
  email_enabled boolean not null default true,
  created_by uuid,
  primary key (company_id, id),
  unique (company_id, email),
  foreign key (company_id, manager_id) references users
);
create index on users (company_id, search_text, id);
create index on users (company_id, manager_id);
create index on users (company_id, photo_id) where photo_id is not null;
create index users_active_hr_idx on users (company_id, id) where role = 'hr' and active;

create table files (
  company_id uuid,
  id uuid default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  content_type text not null,
  page_count integer not null,
  bytes bytea not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
alter table users add foreign key (company_id, photo_id) references files;

create table file_renditions (
  company_id uuid,
  file_id uuid,
  size text check (size in ('thumbnail', 'preview')),
  page integer,
  bytes bytea not null,
  primary key (company_id, file_id, size, page),
  foreign key (company_id, file_id) references files on delete cascade
);

-- Media is already compressed.
alter table files alter bytes set storage external;
alter table file_renditions alter bytes set storage external;

create table audit_entries (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  actor_id uuid not null,
  action text not null,
  user_id uuid,
  details jsonb not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, actor_id) references users,
  foreign key (company_id, user_id) references users
);
create index on audit_entries (company_id, sequence);
create index audit_entries_self_change_idx on audit_entries (company_id, user_id) where actor_id = user_id;

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on audit_entries
  execute function reject_modification();

-- One row for each address that asked for a code, member or not, so the limits reveal nothing.
create table sign_in_codes (
  company_id uuid references companies,
  email text,
  salt bytea,
  code_hash bytea,
  wrong_try_count integer not null default 0,
  -- Epoch milliseconds within the last day.
  issue_times jsonb not null default '[]',
  failure_times jsonb not null default '[]',
  updated_at timestamptz not null,
  primary key (company_id, email)
);

create table sessions (
  company_id uuid,
  id uuid default gen_random_uuid(),
  user_id uuid not null,
  token_hash text not null unique,
  expires_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on sessions (company_id, user_id);
create policy token_lookup on sessions for select
  using (token_hash = current_setting('app.token_hash', true));

-- A session proves access to a mailbox, so it ends when the user's address changes.
create function delete_user_sessions() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;

create trigger end_sessions after update of email on users
  for each row when (old.email <> new.email) execute function delete_user_sessions();

-- Scopes the transaction to a company and returns that company.
create function select_company(selected_id uuid) returns jsonb language plpgsql as $$
begin
  perform set_config('app.company_id', selected_id::text, true);
  return (
    select to_jsonb(companies) || to_jsonb(company_domains)
    from companies join company_domains on company_domains.id = companies.company_id);
end $$;

-- Resolves a token, scopes the transaction and loads the caller in one round trip.
create function open_session(presented_hash text, request_time timestamptz)
returns table (session_id uuid, company jsonb, actor jsonb) language plpgsql as $$
declare
  found_session sessions;
begin
  perform set_config('app.token_hash', presented_hash, true);
  select * into found_session from sessions where token_hash = presented_hash and expires_at > request_time;
  if not found then return; end if;

  session_id := found_session.id;
  company := select_company(found_session.company_id);
  select jsonb_build_object('id', id, 'name', name, 'email', email, 'role', role) into actor
    from users where id = found_session.user_id and active;
  if found then return next; end if;
end $$;

create table notifications (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  params jsonb not null,
  target_type text not null,
  target_id uuid not null,
  read boolean not null default false,
  -- Null once nothing is left to send.
  mail_due_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on notifications (company_id, user_id, created_at, sequence);
create index notifications_unread_idx on notifications (company_id, user_id) where not read;
create index notifications_unread_target_idx on notifications (company_id, target_id) where not read;
create index on notifications (company_id, mail_due_at) where mail_due_at is not null;

-- A notification to the whole company that is still being delivered, in order of user id.
create table broadcasts (
  company_id uuid references companies,
  id uuid default gen_random_uuid(),
  author_id uuid not null,
  notification jsonb not null,
  last_user_id uuid not null default '00000000-0000-0000-0000-000000000000',
  primary key (company_id, id)
);

call isolate_by_company(
  'companies', 'users', 'files', 'file_renditions', 'audit_entries', 'sign_in_codes', 'sessions',
  'notifications', 'broadcasts');
