export const sellers = [
  `create table organizations (
    id uuid primary key default gen_random_uuid(),
    name text not null check (name <> ''),
    org_number text not null check (org_number ~ '^[0-9]{6}-[0-9]{4}$'),
    status text not null default 'applied' check (status in ('applied', 'active', 'suspended')),
    active boolean not null generated always as (status = 'active') stored,
    is_sample boolean not null default false,
    vat_rate integer not null default 25 check (vat_rate in (0, 6, 25)),
    vat_exemption text check (vat_exemption in ('non_profit', 'small_turnover')),
    payout_account text unique,
    takes_payments boolean not null default false,
    offers_swish boolean not null default true,
    book_accounts jsonb not null default '{}',
    created_at timestamptz not null default now(),
    check ((vat_rate = 0) = (vat_exemption is not null)),
    check (not takes_payments or payout_account is not null)
  )`,
  // An application alone must not let a stranger hold another association's number.
  `create unique index on organizations (org_number) where status = 'active'`,

  `create table org_memberships (
    user_id uuid not null references users on delete cascade,
    org_id uuid not null references organizations,
    role text not null check (role in ('inspector', 'admin')),
    primary key (user_id, org_id)
  )`,
  `create index on org_memberships (org_id)`,

  `create table invitations (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    sender_id uuid not null references users on delete cascade,
    email text not null,
    role text not null check (role in ('inspector', 'admin')),
    token_digest text not null unique,
    expires_at timestamptz not null,
    unique (org_id, email)
  )`,

  `create table audit_events (
    id bigint primary key generated always as identity,
    org_id uuid not null references organizations,
    actor_id uuid references users on delete set null,
    action text not null,
    subject text not null,
    note text,
    happened_at timestamptz not null
  )`,
  `create index on audit_events (org_id, id)`,
  `create index on audit_events (actor_id)`,
];
