export const receiptsAndHolds = [
  // `holds_shares` is set when the order has a line with a quota, which shortens its time to pay.
  `alter table payments
    add paid_with text check (paid_with in ('card', 'swish', 'apple_pay', 'google_pay')),
    add holds_shares boolean not null default false`,
  `create index on payments (org_id, created_at) where holds_shares and status = 'cancelled'`,
];
