export const passes = [
  // A pass link is computed from its license and this number, so every license has one from the
  // start. Links with a lower number have been replaced, and null ends them all.
  `alter table licenses add pass_edition bigint default 0`,

  // The number and the text are read from the license as the message is sent.
  `create table sms_messages (
    license_id uuid primary key references licenses on delete cascade,
    first_tried_at timestamptz,
    provider_ref text unique
  )`,
  `create table demo_sms (
    license_id uuid primary key references sms_messages on delete cascade,
    recipient text not null,
    text text not null,
    sent_at timestamptz not null
  )`,
];
