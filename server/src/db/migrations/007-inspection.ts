const RESULTS = `('valid', 'not_yet_valid', 'expired', 'not_found', 'wrong_org', 'revoked')`;

export const inspection = [
  // The device picks the id, so that a resent log arrives once.
  `create table inspection_logs (
    id uuid primary key,
    inspector_id uuid references users on delete set null,
    org_id uuid not null references organizations,
    card_number text not null check (card_number ~ '^[0-9]{9}$'),
    result text not null check (result in ${RESULTS}),
    server_result text not null check (server_result in ${RESULTS}),
    was_offline boolean not null,
    checked_at timestamptz not null,
    lat double precision check (lat between -90 and 90),
    lon double precision check (lon between -180 and 180),
    note text,
    check ((lat is null) = (lon is null))
  )`,
  `create index on inspection_logs (org_id, checked_at)`,
  `create index on inspection_logs (card_number)`,
  `create index on inspection_logs (inspector_id)`,
];
