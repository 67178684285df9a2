alter table users
  add employee_number text,
  -- Whether the user has ever signed in.
  add joined boolean not null default false,
  add invited_at timestamptz,
  -- Null once nothing is left to send.
  add invitation_due_at timestamptz,
  -- An import may insert a manager in a later batch than their reports.
  alter constraint users_company_id_manager_id_fkey deferrable initially deferred;

create unique index on users (company_id, employee_number) where employee_number is not null;
create index on users (company_id, invitation_due_at) where invitation_due_at is not null;
create index users_left_idx on users (company_id, search_text, id) where not active;
create index users_not_joined_idx on users (company_id, search_text, id) where active and not joined;

create function mark_user_joined() returns trigger language plpgsql as $$
begin
  update users set joined = true where company_id = new.company_id and id = new.user_id and not joined;
  return null;
end $$;

create trigger first_sign_in after insert on sessions for each row execute function mark_user_joined();

-- Text, since `select_company` would turn a numeric into a JSON float.
alter table companies add mileage_rate text check (mileage_rate ~ '^\d{1,6}(\.\d{1,3})?$');
