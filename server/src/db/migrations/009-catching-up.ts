export const catchingUp = [
  `alter table organizations add caught_up_at timestamptz not null default now()`,
];
