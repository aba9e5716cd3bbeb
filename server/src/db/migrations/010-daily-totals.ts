const dayOf = (instant: string): string => `(${instant} at time zone 'Europe/Stockholm')::date`;

/** Totals for the rows that were stored without the triggers. The tables must be empty. */
export const fillDailyTotals = [
  `insert into daily_sales
    select org_id, ${dayOf('created_at')}, area_id, status, count(*), sum(price_paid_ore - refunded_ore)
    from licenses where status <> 'pending' group by 1, 2, 3, 4`,
  `insert into daily_takings
    select m.org_id, ${dayOf('booked_at')}, product_id, sum(m.amount_ore)
    from money_rows m join payments p on p.id = payment_id join licenses l on l.id = p.license_id
    where kind <> 'fee' group by 1, 2, 3`,
];

export const dailyTotals = [
  // Licenses by the day of sale, net of refunds.
  `create table daily_sales (
    org_id uuid,
    day date,
    area_id uuid,
    status text,
    count integer not null,
    sum_ore bigint not null,
    primary key (org_id, day, area_id, status)
  )`,

  // Money for licenses by the day that it was booked, without fees.
  `create table daily_takings (
    org_id uuid,
    day date,
    product_id uuid,
    ore bigint not null,
    primary key (org_id, day, product_id)
  )`,

  // Totals change only under the organization's sync counter, so two commits cannot take their
  // rows in opposite orders. A purchase holds that lock already: see `sync_to_inspectors`.
  `create function total_license() returns trigger language plpgsql as $$
  begin
    perform from sync_counters where scope = coalesce(new.org_id, old.org_id)::text for no key update;
    if old.status <> 'pending' then
      update daily_sales
      set count = count - 1, sum_ore = sum_ore - (old.price_paid_ore - old.refunded_ore)
      where (org_id, day, area_id, status) = (old.org_id, ${dayOf('old.created_at')}, old.area_id, old.status);
    end if;
    if new.status <> 'pending' then
      insert into daily_sales as total
      values (new.org_id, ${dayOf('new.created_at')}, new.area_id, new.status, 1, new.price_paid_ore - new.refunded_ore)
      on conflict (org_id, day, area_id, status)
      do update set count = total.count + 1, sum_ore = total.sum_ore + excluded.sum_ore;
    end if;
    return null;
  end $$`,
  `create constraint trigger total_new
    after insert or update of org_id, area_id, created_at, status, price_paid_ore, refunded_ore on licenses
    deferrable initially deferred
    for each row when (new.status <> 'pending')
    execute function total_license()`,
  `create constraint trigger total_removed after delete on licenses
    deferrable initially deferred
    for each row when (old.status <> 'pending')
    execute function total_license()`,

  `create function total_money_row() returns trigger language plpgsql as $$
  begin
    perform from sync_counters where scope = new.org_id::text for no key update;
    insert into daily_takings as total
    select new.org_id, ${dayOf('new.booked_at')}, product_id, new.amount_ore
    from payments p join licenses l on l.id = p.license_id where p.id = new.payment_id
    on conflict (org_id, day, product_id) do update set ore = total.ore + excluded.ore;
    return null;
  end $$`,
  `create constraint trigger total_new after insert on money_rows
    deferrable initially deferred
    for each row when (new.kind <> 'fee')
    execute function total_money_row()`,

  ...fillDailyTotals,
];
