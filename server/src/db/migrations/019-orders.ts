export const orders = [
  // A table cannot be altered while triggers on it wait for the commit.
  `set constraints all immediate`,

  // `email` is set while no account is behind the order. The board's orders have no buyer at all.
  `create table orders (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    channel text not null check (channel in ('online', 'board')),
    user_id uuid references users on delete set null,
    email text,
    language text not null default 'sv',
    buyer_name text,
    receipt_number text,
    request_id uuid,
    request_digest text,
    created_at timestamptz not null,
    unique (user_id, request_id)
  )`,
  `create unique index on orders (email, request_id) where email is not null`,

  // A sale of one license gives its order the license's id, which phones and Stripe know already.
  `insert into orders (id, org_id, channel, user_id, language, buyer_name, receipt_number, request_id, request_digest, created_at)
    select license_id, p.org_id, 'online', p.user_id, coalesce(language, 'sv'), display_name,
      case when p.status = 'paid' then card_number end, request_id, request_digest, p.created_at
    from payments p left join users u on u.id = p.user_id left join licenses l on l.id = license_id`,

  // `timing` is what a pending license's period is worked out from, once the time of payment is known.
  `alter table licenses add order_id uuid, add line integer, add timing jsonb`,
  `update licenses set order_id = sold.order_id, line = sold.line, timing = sold.timing
    from (
      select l.id, coalesce(batch_id, l.id) as order_id, case when l.status = 'pending' then p.timing end as timing,
        row_number() over (partition by coalesce(batch_id, l.id) order by l.created_at, holder_search, l.id) - 1 as line
      from licenses l left join issued_licenses i on i.license_id = l.id left join payments p on p.license_id = l.id
    ) sold where sold.id = licenses.id`,
  `insert into orders (id, org_id, channel, created_at)
    select order_id, org_id, 'board', created_at from licenses where line = 0 on conflict do nothing`,
  `alter table licenses
    alter order_id set not null, alter line set not null,
    add foreign key (order_id) references orders, add unique (order_id, line)`,

  // Fees name no license. Neither does money that bought none, or a refund that is not yet assigned.
  `alter table money_rows add license_id uuid, disable trigger only_added`,
  `update money_rows set license_id = l.id from payments p join licenses l on l.id = p.license_id
    where p.id = payment_id and kind <> 'fee'`,
  `alter table money_rows
    enable trigger only_added,
    drop constraint money_rows_payment_id_kind_reference_key,
    add unique nulls not distinct (payment_id, kind, reference, license_id)`,
  `create index on money_rows (license_id)`,
  `create or replace function total_money_row() returns trigger language plpgsql as $$
  begin
    perform from sync_counters where scope = new.org_id::text for no key update;
    insert into daily_takings as total
    select new.org_id, (new.booked_at at time zone 'Europe/Stockholm')::date, product_id, new.amount_ore
    from licenses where id = new.license_id
    on conflict (org_id, day, product_id) do update set ore = total.ore + excluded.ore;
    return null;
  end $$`,

  // `shares` and `owed` hold öre by license, and under "none" those that belong to no license.
  `alter table payment_returns add shares jsonb`,
  `update payment_returns r set shares = jsonb_build_object(coalesce(l.id::text, 'none'), r.amount_ore)
    from payments p left join licenses l on l.id = p.license_id where p.id = payment_id`,
  `alter table payment_returns alter shares set not null`,
  `alter table debts add license_id uuid, add owed jsonb`,
  `update debts set license_id = l.id, owed = jsonb_build_object(coalesce(l.id::text, 'none'), promised_ore - (
      select coalesce(sum(amount_ore), 0) from payment_returns
      where payment_id = p.id and kind <> 'dispute' and status <> 'undone'))
    from payments p left join licenses l on l.id = p.license_id where p.id = payment_id`,
  `alter table debts alter owed set not null, drop promised_ore`,

  `alter table payments rename license_id to order_id`,
  `alter table payments rename constraint payments_license_id_key to payments_order_id_key`,
  `alter table payments add foreign key (order_id) references orders,
    drop user_id, drop request_id, drop request_digest, drop held_product_id, drop timing`,
];
