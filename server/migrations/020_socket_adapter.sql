-- Socket.IO's PostgreSQL adapter passes events too large for NOTIFY through this table, for 30 seconds.
create schema socket_io;

create unlogged table socket_io.attachments (
  id bigint generated always as identity primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
