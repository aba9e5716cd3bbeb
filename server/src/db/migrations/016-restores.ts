export const restores = [
  // `repair_from` is set from a restore until the seller's lost sales have been rebuilt.
  `alter table organizations
    add restored_at timestamptz,
    add must_check_restore boolean not null default false,
    add repair_begun_at timestamptz,
    add repair_from timestamptz,
    add sales_wait boolean not null generated always as (repair_from is not null) stored`,
];
