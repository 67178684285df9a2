alter table file_renditions
  drop constraint file_renditions_size_check,
  add check (size in ('thumbnail', 'medium', 'preview'));

alter table files add duration_sec integer;

create table groups (
  company_id uuid,
  id uuid default gen_random_uuid(),
  kind text not null check (kind in ('open', 'private', 'direct')),
  name text not null,
  search_text text collate "C" not null,
  created_by uuid not null,
  -- The second member of a direct conversation, and the sorted ids of both.
  recipient_id uuid check ((recipient_id is not null) = (kind = 'direct')),
  direct_key text check ((direct_key is not null) = (kind = 'direct')),
  closed boolean not null default false,
  member_count integer not null default 0,
  -- Each message updates the columns below. None is indexed, so the update is heap-only.
  last_sequence integer not null default 0,
  revision integer not null default 0,
  last_message_id uuid,
  last_activity_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users,
  foreign key (company_id, recipient_id) references users
) with (fillfactor = 80);
create unique index on groups (company_id, direct_key) where direct_key is not null;
create index groups_open_idx on groups (company_id, search_text, id) where kind = 'open' and not closed;

create table group_members (
  company_id uuid,
  group_id uuid,
  user_id uuid,
  join_order bigint generated always as identity,
  read_sequence integer not null,
  primary key (company_id, user_id, group_id),
  foreign key (company_id, group_id) references groups,
  foreign key (company_id, user_id) references users
);
create index on group_members (company_id, group_id, join_order);

-- A deleted message keeps its row without its content, so a group's sequence has no gaps.
create table messages (
  company_id uuid,
  id uuid default gen_random_uuid(),
  group_id uuid not null,
  user_id uuid not null,
  sequence integer not null,
  -- The group's revision when the message was sent or deleted.
  revision integer not null,
  kind text not null check (kind in ('text', 'image', 'audio')),
  body text not null,
  media_id uuid,
  duration_sec integer,
  deleted_by text check (deleted_by in ('author', 'hr')),
  sent_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, group_id, sequence),
  unique (company_id, group_id, revision),
  foreign key (company_id, group_id) references groups,
  foreign key (company_id, user_id) references users,
  foreign key (company_id, media_id) references files
);
create index on messages (company_id, user_id);
create index on messages (company_id, media_id) where media_id is not null;

create table message_reports (
  company_id uuid,
  message_id uuid,
  user_id uuid,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'dismissed', 'removed')),
  created_at timestamptz not null,
  primary key (company_id, message_id, user_id),
  foreign key (company_id, message_id) references messages,
  foreign key (company_id, user_id) references users
);
create index message_reports_open_idx on message_reports (company_id, created_at, message_id)
  where status = 'open';

call isolate_by_company('groups', 'group_members', 'messages', 'message_reports');
