export const payments = [
  // No foreign key to the license: a payment outlives a pending license that was removed.
  `create table payments (
    id uuid primary key default gen_random_uuid(),
    license_id uuid not null unique,
    org_id uuid not null references organizations,
    user_id uuid references users on delete set null,
    amount_ore integer not null check (amount_ore >= 0),
    provider_ref text unique,
    status text not null check (status in ('open', 'paid', 'cancelled')),
    created_at timestamptz not null
  )`,

  // Signed as the seller sees it: a sale is positive, and a fee, refund or dispute is negative.
  `create table money_rows (
    id bigint primary key generated always as identity,
    org_id uuid not null references organizations,
    payment_id uuid not null references payments,
    kind text not null check (kind in ('sale', 'fee', 'refund', 'dispute')),
    amount_ore integer not null,
    vat_ore integer not null,
    vat_rate integer not null check (vat_rate in (0, 6, 25)),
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
];
