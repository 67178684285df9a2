-- The audit log reads one range for each action, so every combination of filters has an index.
create index on audit_entries (company_id, action, created_at, sequence);
create index on audit_entries (company_id, actor_id, action, created_at, sequence);
create index on audit_entries (company_id, user_id, action, created_at, sequence) where user_id is not null;

-- Exports and erasures read these tables by person.
create index on post_reactions (company_id, user_id);
create index on post_comments (company_id, user_id);
create index on message_reports (company_id, user_id);
create index on deal_reports (company_id, user_id);
create index on files (company_id, user_id);
create index card_top_ups_idx on card_ledger_entries (company_id, card_id) where created_by is not null;

alter table users add constraint users_erased_inactive_check check (not (active and email like '%@erased.invalid'));
