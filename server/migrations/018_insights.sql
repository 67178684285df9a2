alter table approvals
  -- The owner's department at submission. Null unless the row is an expense report that counts as spending.
  add spending_department text,
  -- The time of an expense report's final approval.
  add report_approved_at timestamptz,
  add report_approval_seconds bigint
    generated always as (floor(extract(epoch from report_approved_at - submitted_at))) stored;

create function set_report_insight_columns() returns trigger language plpgsql as $$
begin
  if new.status not in ('submitted', 'manager_approved', 'approved', 'reimbursed') then
    new.spending_department := null;
  elsif new.spending_department is null then
    select department into new.spending_department from users
    where company_id = new.company_id and id = new.user_id;
  end if;
  if new.status not in ('approved', 'reimbursed') then
    new.report_approved_at := null;
  elsif new.report_approved_at is null then
    new.report_approved_at := new.updated_at;
  end if;
  return new;
end $$;

create trigger set_insight_columns before insert or update of status on approvals
  for each row when (new.subject_type = 'expense_report') execute function set_report_insight_columns();

create view spending_lines as
  select line.id, line.sequence, line.user_id, line.report_id, line.date, line.merchant, line.category,
    approvals.spending_department as department, coalesce(line.converted_cents, 0) as converted_cents
  from expense_lines as line
  join approvals on approvals.company_id = line.company_id and approvals.id = line.report_id
  where approvals.spending_department is not null and line.company_id = current_company_id();

create view approved_reports as
  select id, user_id, report_approved_at as approved_at, report_approval_seconds as approval_seconds
  from approvals
  where report_approved_at is not null and company_id = current_company_id();

-- The rows of one month, category and department add up to the matching spending_lines. The triggers
-- below only insert signed differences, so writers never wait for each other here. A job merges the rows.
create table spending_totals (
  company_id uuid,
  id bigint generated always as identity,
  -- The first day of the month.
  month date not null,
  category text not null,
  department text not null,
  total_cents bigint not null,
  line_count integer not null,
  primary key (company_id, month, id)
);

-- The argument is 1 when changed_lines holds new rows, and -1 when it holds old rows.
create function record_line_spending() returns trigger language plpgsql as $$
declare
  multiplier integer := tg_argv[0];
begin
  -- Serializes with a change of the report's status; otherwise neither transaction would see the other.
  perform from approvals where (company_id, id) in (select company_id, report_id from changed_lines)
  order by id for no key update;

  insert into spending_totals (company_id, month, category, department, total_cents, line_count)
  select line.company_id, date_trunc('month', line.date::timestamp), line.category, spending_department,
    multiplier * coalesce(sum(line.converted_cents), 0), multiplier * count(*)
  from changed_lines as line
  join approvals on approvals.company_id = line.company_id and approvals.id = line.report_id
  where spending_department is not null
  group by 1, 2, 3, 4;
  return null;
end $$;

create trigger add_inserted_spending after insert on expense_lines
  referencing new table as changed_lines execute function record_line_spending('1');
create trigger add_updated_spending after update on expense_lines
  referencing new table as changed_lines execute function record_line_spending('1');
create trigger subtract_updated_spending after update on expense_lines
  referencing old table as changed_lines execute function record_line_spending('-1');
create trigger subtract_deleted_spending after delete on expense_lines
  referencing old table as changed_lines execute function record_line_spending('-1');

create function record_report_spending() returns trigger language plpgsql as $$
begin
  insert into spending_totals (company_id, month, category, department, total_cents, line_count)
  select line.company_id, date_trunc('month', line.date::timestamp), line.category, change.department,
    coalesce(sum(change.multiplier * line.converted_cents), 0), sum(change.multiplier)
  from expense_lines as line,
    (values (old.spending_department, -1), (new.spending_department, 1)) as change (department, multiplier)
  where line.company_id = new.company_id and line.report_id = new.id and change.department is not null
  group by 1, 2, 3, 4;
  return null;
end $$;

-- Fires on submission, withdrawal and rejection, and not on approval or payment.
create trigger record_spending after update on approvals
  for each row when (old.spending_department is distinct from new.spending_department)
  execute function record_report_spending();

-- Backfills existing reports: assigning status fires the triggers above.
update approvals set status = status, report_approved_at = (
  select max(created_at) from approval_steps
  where company_id = approvals.company_id and approval_id = approvals.id and kind = 'approved')
where subject_type = 'expense_report';

create index expense_lines_reported_idx on expense_lines (company_id, date, sequence, category)
  where report_id is not null;
create index on approvals (company_id, spending_department) where spending_department is not null;
create index on approvals (company_id, report_approved_at, id) include (report_approval_seconds)
  where report_approved_at is not null;
create index card_transactions_charges_idx on card_transactions (company_id, date, id) include (billed_cents)
  where kind = 'purchase' and status in ('pending', 'settled') and amount_cents > 0 and billed_cents > 0;

call isolate_by_company('spending_totals');
