export const mailAndThrottles = [
  // The default is for mail that was queued without an expiry, whose job gives up after a day.
  `alter table queued_mail add expires_at timestamptz not null default now() + interval '2 days'`,

  `alter table email_codes add is_long boolean not null default false`,

  // The digest is of the user's address and the network, with a key that is not in the database.
  `create table known_networks (
    digest text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index on known_networks (user_id)`,
];
