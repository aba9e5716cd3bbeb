export const accounts = [
  // A row exists only once its address is confirmed.
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text,
    display_name text not null check (display_name <> ''),
    language text not null default 'sv' check (language in ('sv', 'en', 'de')),
    is_operator boolean not null default false,
    created_at timestamptz not null default now()
  )`,

  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index on sessions (user_id)`,
];
