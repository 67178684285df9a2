create table deals (
  company_id uuid,
  id uuid default gen_random_uuid(),
  sequence bigint generated always as identity,
  author_id uuid not null,
  title text not null,
  description text not null,
  search_text text not null,
  price_cents bigint check (price_cents >= 0),
  photo_id uuid,
  expires_at date not null,
  -- Reports since HR last reviewed the deal, and the time of the first of them.
  reports integer not null default 0,
  reported_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, author_id) references users,
  foreign key (company_id, photo_id) references files
);
create index on deals (company_id, sequence);
create index on deals (company_id, expires_at);
create index on deals (company_id, author_id, sequence);
create index on deals (company_id, reported_at, id) where reported_at is not null;
create index on deals (company_id, photo_id) where photo_id is not null;

-- Kept after a review, so the same people cannot hide a deal again.
create table deal_reports (
  company_id uuid,
  deal_id uuid,
  user_id uuid,
  primary key (company_id, deal_id, user_id),
  foreign key (company_id, deal_id) references deals on delete cascade,
  foreign key (company_id, user_id) references users
);

call isolate_by_company('deals', 'deal_reports');
