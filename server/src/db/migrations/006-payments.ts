export const payments = [
  // No foreign key to the license: a payment outlives a pending license that was removed.
  `create table payments (
    id uuid primary key default gen_random_uuid(),
    license_id uuid not null unique,
    org_id uuid not null references organizations,
    user_id uuid references users on delete set null,
    request_id uuid,
    request_digest text,
    held_product_id uuid,
    timing jsonb,
    amount_ore integer not null check (amount_ore >= 0),
    vat_rate integer not null default 25 check (vat_rate in (0, 6, 25)),
    account text,
    provider_ref text unique,
    status text not null check (status in ('open', 'paid', 'cancelled', 'returning', 'returned')),
    created_at timestamptz not null,
    unique (user_id, request_id)
  )`,
  `create index on payments (created_at) where status in ('open', 'returning')`,
  // One unpaid place for each buyer, so that nobody can hoard a quota.
  `create unique index on payments (user_id, held_product_id)
    where status = 'open' and held_product_id is not null`,
  // For counting the places that are taken.
  `create index on licenses (product_id, valid_to)`,

  `create table payment_returns (
    reference text primary key,
    payment_id uuid not null references payments,
    org_id uuid not null references organizations,
    kind text not null check (kind in ('refund', 'dispute')),
    amount_ore integer not null check (amount_ore > 0),
    status text not null check (status in ('pending', 'completed', 'undone')),
    created_at timestamptz not null
  )`,
  `create index on payment_returns (payment_id)`,
  `create index on payment_returns (org_id)`,

  // Signed as the seller sees it: a sale is positive, and a fee, refund or dispute is negative.
  `create table money_rows (
    id bigint primary key generated always as identity,
    org_id uuid not null references organizations,
    payment_id uuid not null references payments,
    kind text not null check (kind in ('sale', 'fee', 'refund', 'dispute')),
    amount_ore integer not null,
    vat_ore integer not null,
    vat_rate integer not null check (vat_rate in (0, 6, 25)),
    fee_to text check (fee_to in ('provider', 'platform')),
    reference text not null,
    booked_at timestamptz not null,
    unique (payment_id, kind, reference)
  )`,
  `create index on money_rows (org_id, booked_at)`,

  `create function refuse_change() returns trigger language plpgsql as $$
  begin
    raise exception 'rows in % are only ever added', tg_table_name;
  end $$`,
  `create trigger only_added before update or delete on money_rows
    for each row execute function refuse_change()`,

  // What the demo's provider remembers. It stays empty under `serve`.
  `create table local_payments (
    id text primary key,
    account text not null,
    amount_ore integer not null,
    sealed_order text,
    state text not null default 'open',
    decline_reason text,
    card_number text,
    paid_at timestamptz,
    refunds jsonb not null default '[]',
    changed_at timestamptz not null
  )`,
];
