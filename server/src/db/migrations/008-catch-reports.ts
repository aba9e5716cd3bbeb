export const catchReports = [
  // Deleting an account clears its reports' user and license, which leaves anonymous numbers.
  `create table catch_reports (
    id uuid primary key,
    user_id uuid references users on delete set null,
    license_id uuid references licenses,
    area_id uuid not null references areas,
    date date not null,
    method text check (method in ('spinning', 'jigging', 'fly', 'float', 'ice', 'trolling', 'other')),
    hours_fished double precision check (hours_fished > 0 and hours_fished <= 24),
    catches jsonb not null check (jsonb_typeof(catches) = 'array')
  )`,
  `create index on catch_reports (user_id)`,
  `create index on catch_reports (license_id)`,
  `create index on catch_reports (area_id, date)`,

  `create table report_reminders (license_id uuid primary key references licenses)`,
  `create index on licenses (valid_to) where status = 'paid' and not has_reported`,
];
