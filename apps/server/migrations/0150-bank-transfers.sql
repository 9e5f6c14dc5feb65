create type deposit_source as enum ('notice', 'staff', 'statement');
create type deposit_outcome as enum ('matched', 'wrongAmount', 'late', 'second', 'unknownAccount');
create type deposit_resolution as enum ('returned', 'dismissed');
create type cash_receipt_purpose as enum ('incomeDeduction', 'expenseProof');

-- A row is also the lock under which deposits to its number are recorded.
create table virtual_accounts (
  number text primary key,
  -- Whether BANK_ACCOUNT_NUMBERS lists the number.
  is_in_pool boolean not null,
  available_at timestamptz not null default 'epoch'
);
create index virtual_accounts_by_availability on virtual_accounts (available_at, number) where is_in_pool;

create table bank_transfers (
  attempt_id uuid primary key references payment_attempts on delete cascade,
  bank_name text not null,
  account_number text not null references virtual_accounts,
  issued_at timestamptz not null,
  due_at timestamptz not null,
  -- Null once the reminder has been handled.
  remind_at timestamptz,
  encrypted_refund_account text
);
create index bank_transfers_by_account on bank_transfers (account_number, issued_at);
create index bank_transfers_by_deadline on bank_transfers (due_at, attempt_id);
create index bank_transfers_by_reminder on bank_transfers (remind_at) where remind_at is not null;

create table deposits (
  id uuid primary key,
  account_number text not null,
  amount_won integer not null check (amount_won > 0),
  depositor_name text not null,
  deposited_at timestamptz not null,
  -- The bank's id of the transaction, once a report has given it.
  transaction_id text,
  attempt_id uuid references bank_transfers on delete cascade,
  outcome deposit_outcome not null check ((outcome = 'unknownAccount') = (attempt_id is null)),
  recorded_at timestamptz not null,
  resolution deposit_resolution check (resolution is null or outcome <> 'matched'),
  unique (account_number, amount_won, transaction_id)
);
create index deposits_by_attempt on deposits (attempt_id);
create unique index deposits_matched_once on deposits (attempt_id) where outcome = 'matched';
create index deposits_unmatched on deposits (resolution, recorded_at, id) where outcome <> 'matched';
-- Matched deposits have no resolution either, so by each column alone the few open ones seem too many for that index.
create statistics deposits_outcome_resolution (mcv) on outcome, resolution from deposits;

-- Which sources have reported a deposit, and the time that each gave.
create table deposit_reports (
  deposit_id uuid not null references deposits on delete cascade,
  source deposit_source not null,
  deposited_at timestamptz not null,
  primary key (deposit_id, source)
);

create table cash_receipts (
  attempt_id uuid primary key references bank_transfers on delete cascade,
  purpose cash_receipt_purpose not null,
  encrypted_identifier text not null,
  requested_at timestamptz not null,
  is_issued boolean not null default false
);
create index cash_receipts_by_request on cash_receipts (is_issued, requested_at, attempt_id);
