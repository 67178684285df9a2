create table surveys (
  company_id uuid,
  id uuid default gen_random_uuid(),
  title text not null,
  description text not null default '',
  opens_at timestamptz not null,
  closes_at timestamptz not null check (closes_at >= opens_at),
  anonymous boolean not null,
  -- An open survey reads as closed from closes_at on.
  status text not null default 'draft' check (status in ('draft', 'open', 'closed')),
  -- Whether the company has been notified that the survey accepts answers.
  announced boolean not null default false,
  invited_count integer not null default 0,
  participant_count integer not null default 0,
  created_by uuid not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users
);
create index surveys_published_idx on surveys (company_id, closes_at, id) where status <> 'draft';
create index surveys_draft_idx on surveys (company_id, closes_at, id) where status = 'draft';
create index surveys_unannounced_idx on surveys (company_id, opens_at) where status <> 'draft' and not announced;

create table survey_questions (
  company_id uuid,
  id uuid default gen_random_uuid(),
  survey_id uuid not null,
  position integer not null,
  kind text not null check (kind in ('single', 'multi', 'scale', 'text')),
  label text not null,
  options text[] not null,
  required boolean not null,
  -- The running counts, so the cost of results does not grow with the company.
  tally jsonb not null,
  -- The earlier value of tally that HR sees while an anonymous survey is open.
  snapshot jsonb not null,
  primary key (company_id, id),
  unique (company_id, survey_id, position),
  foreign key (company_id, survey_id) references surveys on delete cascade
);

-- Neither this table nor survey_answers may gain a time, a sequence or a submission id:
-- any of them would link an anonymous answer to a person.
create table survey_participants (
  company_id uuid,
  user_id uuid,
  survey_id uuid,
  primary key (company_id, user_id, survey_id),
  foreign key (company_id, survey_id) references surveys,
  foreign key (company_id, user_id) references users
);
create index on survey_participants (company_id, survey_id);

create table survey_answers (
  company_id uuid,
  -- Random, so listing by id is unrelated to the order of submission.
  id uuid default gen_random_uuid(),
  question_id uuid not null,
  -- Null in an anonymous survey.
  user_id uuid,
  value jsonb not null,
  -- True for an anonymous free text that its question's snapshot does not cover yet.
  withheld boolean not null default false,
  primary key (company_id, question_id, id),
  foreign key (company_id, question_id) references survey_questions,
  foreign key (company_id, user_id) references users
);
create index survey_answers_withheld_idx on survey_answers (company_id, question_id) where withheld;
create index on survey_answers (company_id, user_id) where user_id is not null;

call isolate_by_company('surveys', 'survey_questions', 'survey_participants', 'survey_answers');
