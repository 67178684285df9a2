-- Each word of a user's search text. Row-level security hides trigram and full-text indexes.
create table user_search_words (
  company_id uuid,
  word text collate "C",
  user_id uuid,
  primary key (company_id, word, user_id)
);

-- A word is a run of ASCII letters and digits, or one non-ASCII character, since some scripts have no spaces.
create function list_search_words(search_text text) returns setof text language sql immutable as $$
  select distinct match[1] from regexp_matches(search_text, '[a-z0-9]+|[^ -~]', 'g') as match
$$;

create function add_search_words() returns trigger language plpgsql as $$
begin
  insert into user_search_words (company_id, word, user_id)
  select company_id, word, id from new_users, list_search_words(search_text) as word;
  return null;
end $$;

-- Once for each statement, since an import inserts thousands of users.
create trigger add_search_words after insert on users
  referencing new table as new_users execute function add_search_words();

create function replace_search_words() returns trigger language plpgsql as $$
begin
  delete from user_search_words
  where company_id = old.company_id and user_id = old.id
    and word = any(array(select * from list_search_words(old.search_text)));
  insert into user_search_words (company_id, word, user_id)
  select new.company_id, word, new.id from list_search_words(new.search_text) as word;
  return null;
end $$;

create trigger replace_search_words after update of search_text on users
  for each row when (old.search_text <> new.search_text) execute function replace_search_words();

insert into user_search_words (company_id, word, user_id)
select company_id, word, id from users, list_search_words(search_text) as word;

call isolate_by_company('user_search_words');
