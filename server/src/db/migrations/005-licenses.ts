export const licenses = [
  // A license issued by the board has no buyer or payment, and one whose buyer left has no user.
  `create table licenses (
    id uuid primary key default gen_random_uuid(),
    card_number text not null unique check (card_number ~ '^[1-9][0-9]{8}$'),
    user_id uuid references users on delete set null,
    org_id uuid not null,
    area_id uuid not null,
    product_id uuid not null,
    snapshot_id text not null references snapshots,
    holder_name text not null check (holder_name <> ''),
    holder_search text not null,
    holder_phone text,
    companions text[] not null default '{}',
    answer text,
    valid_from timestamptz not null,
    valid_to timestamptz not null,
    price_paid_ore integer not null check (price_paid_ore >= 0),
    refunded_ore integer not null default 0,
    payment_ref text,
    status text not null check (status in ('pending', 'paid', 'revoked')),
    revision integer not null default 0 check (revision between 0 and 65535),
    qr_payload text,
    qr_code text,
    code_hashes text[] not null default '{}',
    has_reported boolean not null default false,
    recent_checks jsonb not null default '[]',
    created_at timestamptz not null,
    foreign key (org_id, area_id) references areas (org_id, id),
    foreign key (area_id, product_id) references permit_products (area_id, id),
    check (valid_from < valid_to),
    check (refunded_ore between 0 and price_paid_ore),
    check ((status = 'pending') = (qr_payload is null)),
    check ((status = 'pending') = (qr_code is null))
  )`,
  `create index on licenses (user_id)`,
  `create index on licenses (org_id, created_at, id)`,

  `create table issued_licenses (
    license_id uuid primary key references licenses,
    batch_id uuid not null,
    email text,
    token_digest text unique,
    listed_as text
  )`,
  `create index on issued_licenses (batch_id)`,
  `create index on issued_licenses (email)`,

  `create table license_changes (
    license_id uuid primary key references licenses,
    org_id uuid not null,
    counter bigint not null
  )`,
  `create index on license_changes (org_id, counter)`,

  `create function note_license_change() returns trigger language plpgsql as $$
  begin
    insert into license_changes values (new.id, new.org_id, advance_sync_counter(new.org_id::text, 1))
    on conflict (license_id) do update set counter = excluded.counter;
    return null;
  end $$`,

  // Deferred, so that the organization's counter is the last lock taken and is held only while
  // committing. A transaction that changes several organizations' licenses does so in id order.
  `create constraint trigger sync_to_inspectors
    after insert or update of status, revision, companions, answer, has_reported, recent_checks on licenses
    deferrable initially deferred
    for each row when (new.status <> 'pending')
    execute function note_license_change()`,
];
