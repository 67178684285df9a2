create table posts (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  author_id uuid not null,
  type text not null check (type in ('news', 'product', 'publication')),
  title text not null,
  body text not null,
  -- The folded title and body.
  search_text text collate "C" not null,
  image_id uuid,
  status text not null check (status in ('draft', 'published', 'archived')),
  published_at timestamptz check ((published_at is null) = (status = 'draft')),
  updated_at timestamptz not null,
  sorted_at timestamptz not null generated always as (coalesce(published_at, updated_at)) stored,
  -- The counts change under this row's lock, so a read never counts rows.
  reaction_counts jsonb not null default '{"like": 0, "love": 0, "idea": 0}',
  rating_counts integer[] not null default '{0, 0, 0, 0, 0}',
  comment_count integer not null default 0 check (comment_count >= 0),
  primary key (company_id, id),
  foreign key (company_id, author_id) references users,
  foreign key (company_id, image_id) references files
);
create index on posts (company_id, status, sorted_at, sequence);
create index on posts (company_id, image_id) where image_id is not null;

create table post_reactions (
  company_id uuid,
  user_id uuid,
  post_id uuid,
  kind text not null check (kind in ('like', 'love', 'idea')),
  primary key (company_id, post_id, user_id),
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, user_id) references users
);

create table post_opinions (
  company_id uuid,
  id uuid default gen_random_uuid(),
  post_id uuid not null,
  user_id uuid not null,
  rating integer not null check (rating between 1 and 5),
  comment text,
  updated_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, user_id, post_id),
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, user_id) references users
);
create index on post_opinions (company_id, post_id, updated_at, id);

create table post_comments (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  post_id uuid not null,
  user_id uuid not null,
  text text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, user_id) references users
);
create index on post_comments (company_id, post_id, sequence);

call isolate_by_company('posts', 'post_reactions', 'post_opinions', 'post_comments');
