-- A copy of the receipt's hash, so a duplicate is found with one index lookup.
alter table expense_lines add receipt_hash bytea;

create function set_receipt_hash() returns trigger language plpgsql as $$
begin
  new.receipt_hash := (
    select content_hash from files where company_id = new.company_id and id = new.receipt_id);
  return new;
end $$;

create trigger set_receipt_hash before insert or update of receipt_id on expense_lines
  for each row execute function set_receipt_hash();

update expense_lines set receipt_id = receipt_id where receipt_id is not null;

create index on expense_lines (company_id, receipt_hash) where receipt_hash is not null;
drop index files_company_id_content_hash_idx;
