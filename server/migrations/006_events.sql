create table events (
  company_id uuid,
  id uuid default gen_random_uuid(),
  title text not null,
  description text not null default '',
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  place text not null,
  capacity integer not null check (capacity > 0),
  cancelled boolean not null default false,
  -- Both counts change only while this row is locked.
  registered_count integer not null default 0 check (registered_count between 0 and capacity),
  waitlisted_count integer not null default 0 check (waitlisted_count >= 0),
  -- The iCalendar SEQUENCE, which lets a calendar replace its earlier copy.
  revision integer not null default 0,
  created_by uuid not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users
);
-- Orders past events, and selects the few upcoming ones, which are then sorted by start_at.
create index on events (company_id, end_at, id);

create table event_registrations (
  company_id uuid,
  event_id uuid,
  user_id uuid,
  -- The order of the waitlist. Registering again takes a new value.
  sequence bigint generated always as identity,
  status text not null check (status in ('registered', 'waitlisted', 'cancelled')),
  created_at timestamptz not null,
  primary key (company_id, user_id, event_id),
  foreign key (company_id, event_id) references events,
  foreign key (company_id, user_id) references users
);
create index on event_registrations (company_id, event_id, status, sequence);

call isolate_by_company('events', 'event_registrations');
