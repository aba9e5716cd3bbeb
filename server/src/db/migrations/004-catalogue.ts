export const catalogue = [
  `create table species (
    id uuid primary key default gen_random_uuid(),
    fishbase_spec_code integer not null,
    common_name_sv text not null,
    common_name_en text not null,
    common_name_de text not null,
    latin_name text not null unique,
    other_names text[] not null,
    description text not null,
    identification text not null,
    habitat text not null,
    season text not null,
    methods text not null,
    protection text not null,
    translations jsonb not null default '{}',
    image_url text not null,
    max_length_cm integer not null,
    max_weight_grams integer not null
  )`,

  `create table articles (
    id uuid primary key default gen_random_uuid(),
    title text not null,
    summary text not null,
    body text not null,
    translations jsonb not null default '{}',
    image_url text,
    published_at timestamptz not null
  )`,

  `create table areas (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations,
    name text not null check (name <> ''),
    municipality text not null,
    county text not null,
    description text not null,
    rules text not null,
    translations jsonb not null default '{}',
    center jsonb,
    boundary jsonb check (boundary ->> 'type' in ('Polygon', 'MultiPolygon')),
    photos jsonb not null default '[]',
    catch_reporting text not null default 'optional' check (catch_reporting in ('off', 'optional', 'required')),
    catch_totals jsonb not null default '[]',
    published boolean not null default false,
    updated_at timestamptz not null default now(),
    unique (org_id, id),
    check ((center is null) = (boundary is null)),
    check (not published or boundary is not null)
  )`,

  `create table area_species (
    area_id uuid not null references areas on delete cascade,
    species_id uuid not null references species,
    presence text not null check (presence in ('common', 'occasional', 'rare')),
    primary key (area_id, species_id)
  )`,

  `create table points_of_interest (
    id uuid primary key default gen_random_uuid(),
    area_id uuid not null references areas on delete cascade,
    name text not null,
    kind text not null check (kind in ('parking', 'launch', 'shelter', 'other')),
    lat double precision not null check (lat between -90 and 90),
    lon double precision not null check (lon between -180 and 180)
  )`,
  `create index on points_of_interest (area_id)`,

  `create table area_files (
    id uuid primary key default gen_random_uuid(),
    area_id uuid not null references areas on delete cascade,
    title text not null,
    url text not null,
    mime_type text not null,
    size_bytes integer not null check (size_bytes >= 0)
  )`,
  `create index on area_files (area_id)`,

  `create table permit_products (
    id uuid primary key default gen_random_uuid(),
    area_id uuid not null references areas on delete cascade,
    position integer not null generated always as identity,
    name text not null check (name <> ''),
    kind text not null default 'hours' check (kind in ('hours', 'days', 'season')),
    duration_hours integer check (duration_hours between 24 and 8760),
    duration_days integer check (duration_days between 1 and 366),
    season jsonb,
    buyer_chooses_hour boolean not null default false,
    closed_periods jsonb not null default '[]',
    daily_quota integer check (daily_quota > 0),
    max_companions integer not null default 0 check (max_companions between 0 and 10),
    condition text,
    question text,
    translations jsonb not null default '{}',
    price_ore integer not null check (price_ore = 0 or price_ore >= 300),
    currency text not null default 'SEK' check (currency = 'SEK'),
    active boolean not null default true,
    unique (area_id, id),
    check ((kind = 'hours') = (duration_hours is not null)),
    check ((kind = 'days') = (duration_days is not null)),
    check ((kind = 'season') = (season is not null)),
    check (kind = 'hours' or not buyer_chooses_hour)
  )`,

  // Named by a digest of their content, so that all licenses sold on the same terms share a row.
  `create table snapshots (
    id text primary key,
    seller jsonb not null,
    area jsonb not null,
    product jsonb not null,
    area_name text not null generated always as (area ->> 'name') stored
  )`,

  // The last two tables are written only by publishing.
  `create table current_snapshots (
    product_id uuid primary key references permit_products on delete cascade,
    snapshot_id text not null references snapshots
  )`,

  `create table catalogue_entries (
    feed text not null check (feed in ('catalogue', 'area_details')),
    id uuid not null,
    kind text not null check (kind in ('area', 'species', 'article')),
    counter bigint not null,
    document jsonb,
    primary key (feed, id)
  )`,
  `create index on catalogue_entries (feed, counter)`,
];
