export const debts = [
  `alter table organizations
    add is_disconnected boolean not null default false,
    add takes_swish boolean not null default true,
    add pays_out boolean not null default true`,
  `alter table payments add refund_lock_key text, add refund_locked_until timestamptz`,
  `alter table money_rows add is_by_hand boolean not null default false`,
  `alter table payment_returns
    drop constraint payment_returns_kind_check,
    drop constraint payment_returns_status_check,
    add check (kind in ('refund', 'repayment', 'dispute')),
    add check (status in ('waiting', 'pending', 'completed', 'undone'))`,

  `create table debts (
    payment_id uuid primary key references payments,
    holder_name text,
    promised_ore integer not null,
    unsent_ore integer not null check (unsent_ore >= 0),
    waiting_ore integer not null default 0 check (waiting_ore >= 0),
    tries integer not null default 0,
    retry_at timestamptz,
    is_told boolean not null default false,
    created_at timestamptz not null
  )`,

  // Refunds that had already failed. A seller may have paid those back by hand, so they wait for
  // an admin. Only money that was still being returned is sent by itself.
  `with sums as (
    select p.id, p.status, p.license_id, p.amount_ore, coalesce(max(r.created_at), p.created_at) as since,
      coalesce((select amount_ore from money_rows where payment_id = p.id and kind = 'sale'), p.amount_ore) as paid_ore,
      coalesce(sum(r.amount_ore) filter (where r.kind = 'refund' and r.status <> 'undone'), 0) as refunded_ore,
      coalesce(sum(r.amount_ore) filter (where r.kind = 'dispute' and r.status = 'completed'), 0) as lost_ore,
      coalesce(sum(r.amount_ore) filter (where r.kind = 'refund' and r.status = 'undone' and not exists (
        select from payment_returns later
        where later.payment_id = p.id and later.kind = 'refund'
          and later.created_at > r.created_at and later.amount_ore >= r.amount_ore)), 0) as failed_ore
    from payments p left join payment_returns r on r.payment_id = p.id
    where p.status = 'returning' or p.id in (select payment_id from payment_returns where status = 'undone')
    group by p.id
  ), promises as (
    select *, case when status = 'paid' then least(amount_ore, refunded_ore + failed_ore) else paid_ore end as promised_ore
    from sums
  )
  insert into debts (payment_id, holder_name, promised_ore, unsent_ore, retry_at, created_at)
  select id, (select holder_name from licenses where licenses.id = license_id), promised_ore,
    promised_ore - refunded_ore - lost_ore, case when status = 'returning' then since end, since
  from promises where promised_ore > refunded_ore + lost_ore`,
  `update payments set status = 'returning' where status = 'returned' and id in (select payment_id from debts)`,
];
