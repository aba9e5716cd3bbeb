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

  // Lets a user's other devices tell a deleted account from one that a restored backup lacks.
  `create table deleted_users (id uuid primary key)`,

  // The password is dropped once sign-ups for the address have given different ones.
  `create table sign_ups (
    email text primary key,
    password_hash text,
    display_name text not null,
    language text not null,
    requested_at timestamptz not null
  )`,

  // The code is derived from the seed with a key that is not in the database.
  `create table email_codes (
    email text primary key,
    seed text not null,
    tries integer not null default 0,
    expires_at timestamptz not null
  )`,

  // A row goes when it has been sent. Its job holds only the id.
  `create table queued_mail (
    id uuid primary key default gen_random_uuid(),
    recipient text not null,
    subject text not null,
    text text not null,
    language text not null,
    permit_id uuid,
    queued_at timestamptz not null
  )`,
  `create index on queued_mail (recipient)`,

  // Empty outside the demo.
  `create table demo_mail (
    id text primary key,
    position bigint generated always as identity,
    recipient text not null,
    subject text not null,
    text text not null,
    file_names text[] not null,
    sent_at timestamptz not null
  )`,
  `create index on demo_mail (recipient, sent_at)`,
];
