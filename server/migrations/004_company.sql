create table org_units (
  company_id uuid references companies,
  id uuid default gen_random_uuid(),
  name text not null,
  folded_name text collate "C" not null,
  parent_id uuid check (parent_id <> id),
  head_user_id uuid,
  -- Null for a unit that was created from a department.
  created_by uuid,
  primary key (company_id, id),
  unique (company_id, folded_name),
  foreign key (company_id, parent_id) references org_units,
  foreign key (company_id, head_user_id) references users
);
create index on org_units (company_id, parent_id, folded_name);

-- Maps each value of users.department to a unit, so a renamed unit keeps its members.
create table department_units (
  company_id uuid references companies,
  department text,
  -- Null once HR has deleted the unit, so that an import does not create it again.
  unit_id uuid,
  primary key (company_id, department),
  foreign key (company_id, unit_id) references org_units
);
create index on department_units (company_id, unit_id);

-- The keyset orders of a unit's members and of a manager's reports.
create index users_chart_department_idx on users (company_id, department, search_text, id) where active;
create index users_chart_manager_idx on users (company_id, manager_id, search_text, id) where active;
create index users_chart_inactive_idx on users (company_id, id) where not active;

create table company_pages (
  company_id uuid,
  id uuid default gen_random_uuid(),
  kind text not null check (kind in ('strategy', 'org')),
  title text not null,
  folded_title text collate "C" not null,
  body text not null,
  created_by uuid not null,
  updated_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users
);
create index on company_pages (company_id, folded_title, id);

call isolate_by_company('org_units', 'department_units', 'company_pages');
