import type { ExportSectionName } from '@parvis/core/messages/dataExport';

/**
 * The SQL of each section, in which `$1` is the person's id. Each column needs an entry in `fieldCatalog`.
 * Columns are listed one by one, so that a later column about someone else cannot enter an export unnoticed.
 * `reference` links a request to its lines, steps and instalments; `file` is the id of an upload.
 */
export const sqlBySection: Record<
  Exclude<ExportSectionName, 'notifications' | 'auditEntries' | 'files'>,
  string
> = {
  profile: `
    select name, email, phone, role, department, employee_number, monthly_net_salary_cents,
      (select name from users as manager where manager.id = users.manager_id) as manager_name,
      language, push_enabled, email_enabled, invited_at, photo_id as file
    from users where id = $1`,
  bankDetails: `select iban, holder_name as name, changed_at as created_at from bank_details where user_id = $1`,
  headedUnits: `select name from org_units where head_user_id = $1 order by folded_name`,
  sessions: `select expires_at from sessions where user_id = $1 order by expires_at`,
  benefits: `
    select title, kind, value_cents, balance_cents, valid_until, details
    from benefits where user_id = $1 order by sequence`,
  expenseReports: `
    select left(id::text, 8) as reference, title, status, total_cents, reimbursable_cents, submitted_at
    from approvals join expense_reports using (id) where user_id = $1 order by updated_at`,
  expenseLines: `
    select date, merchant, category, amount_cents, currency, vat_cents, converted_cents, rate, paid_with, note,
      left(report_id::text, 8) as reference, receipt_id as file
    from expense_lines where user_id = $1 order by date, sequence`,
  trips: `
    select date, trip_origin as origin_label, trip_destination as dest_label, trip_distance_km as distance_km,
      mileage_rate, amount_cents
    from expense_lines where user_id = $1 and mileage_rate is not null order by date, sequence`,
  unfiledReceipts: `select receipt_id as file from unfiled_receipts where user_id = $1 order by sequence`,
  receiptReadings: `
    select date, merchant, amount_cents, currency, vat_cents, file_id as file
    from receipt_readings where user_id = $1 and status = 'done' order by created_at`,
  advanceRequests: `
    select left(id::text, 8) as reference, type as kind, amount_cents, months, reason, status, submitted_at
    from approvals join advance_requests using (id) where user_id = $1 order by submitted_at`,
  instalments: `
    select left(request_id::text, 8) as reference, due_month, amount_cents, recovered_at
    from approvals join instalments on request_id = approvals.id where user_id = $1 order by due_month`,
  approvalSteps: `
    select created_at, left(id::text, 8) as reference, subject_type as target_type, kind as status, reason
    from approvals join approval_steps on approval_id = id where user_id = $1 order by sequence`,
  payouts: `
    select execution_date as date, number as run_number, payee.transfer_cents, payee.payroll_cents,
      payee.deduction_cents, masked_iban as iban, replace(status, 'open', 'pending') as status
    from payout_payees as payee join payout_runs on id = run_id where user_id = $1 order by number`,
  cards: `select last4, status, balance_cents from cards where user_id = $1`,
  cardTransactions: `
    select at as created_at, merchant, kind, charge.status, amount_cents, currency, billed_cents
    from cards join card_transactions as charge on card_id = cards.id where user_id = $1 order by at`,
  cardTopUps: `
    select created_at, amount_cents from cards join card_ledger_entries as entry on card_id = cards.id
    where user_id = $1 and entry.created_by is not null order by created_at`,
  posts: `
    select published_at as created_at, title, body as text, image_id as file
    from posts where author_id = $1 and status = 'published' order by sorted_at`,
  comments: `
    select created_at, title, text from post_comments join posts on posts.id = post_id
    where user_id = $1 order by created_at`,
  reactions: `
    select title, kind from post_reactions join posts on id = post_id where user_id = $1 order by sorted_at`,
  opinions: `
    select opinion.updated_at as created_at, title, rating, comment as text
    from post_opinions as opinion join posts on posts.id = post_id where user_id = $1 order by 1`,
  surveys: `
    select title, anonymous from survey_participants join surveys on id = survey_id
    where user_id = $1 order by opens_at`,
  surveyAnswers: `
    select title, label as question, value as answer from survey_answers
    join survey_questions on survey_questions.id = question_id join surveys on surveys.id = survey_id
    where user_id = $1 order by opens_at, survey_id, position`,
  eventRegistrations: `
    select created_at, title, status from event_registrations join events on id = event_id
    where user_id = $1 order by created_at`,
  groups: `
    select name, kind from group_members join groups on id = group_id where user_id = $1 order by join_order`,
  messages: `
    select sent_at as created_at, name as group_name, messages.kind, body as text, media_id as file
    from messages join groups on groups.id = group_id
    where user_id = $1 and deleted_by is null order by sent_at, sequence`,
  messageReports: `select created_at, reason from message_reports where user_id = $1 order by created_at`,
  deals: `
    select created_at, title, description, price_cents as amount_cents, expires_at as valid_until, photo_id as file
    from deals where author_id = $1 order by sequence`,
  dealReports: `select title from deal_reports join deals on id = deal_id where user_id = $1 order by sequence`,
  pools: `
    select title, description, goal_cents, collected_cents as total_cents, deadline, payment_instructions
    from pools where owner_id = $1 order by deadline`,
  contributions: `
    select created_at, title, amount_cents, message as text, status, payment_ref as reference
    from contributions join pools on pools.id = pool_id where user_id = $1 order by sequence`,
  rides: `
    select depart_at, origin_label, array[origin_lat, origin_lng] as origin_position,
      dest_label, array[dest_lat, dest_lng] as dest_position, seats, note, cancelled
    from rides where driver_id = $1 order by depart_at`,
  rideRequests: `
    select depart_at, origin_label, dest_label, status from ride_requests join rides on id = ride_id
    where user_id = $1 order by depart_at`,
};
