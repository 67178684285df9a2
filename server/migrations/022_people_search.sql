-- Each word of a user's search text. Row-level security hides trigram and full-text indexes.
create table user_search_words (
  company_id uuid,
  word text collate "C",
  user_id uuid,
  primary key (company_id, word, user_id)
);

-- A word starts after anything but an ASCII letter or digit, and runs to the next space.
create function list_search_words(search_text text) returns setof text language sql immutable as $$
  select distinct substr(part, start)
  from string_to_table(search_text, ' ') as part,
    generate_series(1, case when part ~ '^[a-z0-9]+$' then 1 else length(part) end) as start
  where substr(part, start - 1, 1) !~ '[a-z0-9]'
$$;

create function update_search_words() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    delete from user_search_words
    where company_id = old.company_id and user_id = old.id
      and word = any(array(select list_search_words(old.search_text)));
  end if;
  insert into user_search_words (company_id, word, user_id)
  select new.company_id, word, new.id from list_search_words(new.search_text) as word;
  return null;
end $$;

create trigger add_search_words after insert on users
  for each row execute function update_search_words();
create trigger replace_search_words after update of search_text on users
  for each row when (old.search_text <> new.search_text) execute function update_search_words();

insert into user_search_words (company_id, word, user_id)
select company_id, word, id from users, list_search_words(search_text) as word;

call isolate_by_company('user_search_words');
