create table rides (
  company_id uuid,
  id uuid default gen_random_uuid(),
  driver_id uuid not null,
  origin_label text not null,
  origin_lat double precision not null,
  origin_lng double precision not null,
  dest_label text not null,
  dest_lat double precision not null,
  dest_lng double precision not null,
  -- Both labels, folded.
  search_text text collate "C" not null,
  depart_at timestamptz not null,
  seats integer not null check (seats > 0),
  accepted_count integer not null default 0 check (accepted_count between 0 and seats),
  note text not null default '',
  cancelled boolean not null default false,
  primary key (company_id, id),
  foreign key (company_id, driver_id) references users
);
create index on rides (company_id, depart_at, id);
create index on rides (company_id, driver_id);

create table ride_requests (
  company_id uuid,
  ride_id uuid,
  user_id uuid,
  status text not null check (status in ('pending', 'accepted', 'declined', 'cancelled')),
  created_at timestamptz not null,
  primary key (company_id, ride_id, user_id),
  foreign key (company_id, ride_id) references rides,
  foreign key (company_id, user_id) references users
);
create index on ride_requests (company_id, user_id, ride_id);

call isolate_by_company('rides', 'ride_requests');

-- Public data from GeoNames that every company shares. It is filled when a map is first opened.
create table towns (
  id integer primary key,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null,
  min_zoom integer not null
);
create index on towns (min_zoom, lat, lng);
