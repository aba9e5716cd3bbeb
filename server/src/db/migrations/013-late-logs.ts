export const lateLogs = [
  `create table earlier_revisions (
    license_id uuid not null references licenses,
    revision integer not null,
    valid_from timestamptz not null,
    valid_to timestamptz not null,
    replaced_at timestamptz not null,
    primary key (license_id, revision)
  )`,

  // The audit trail tells when a license was revoked: by the board, or else by its last refund.
  `insert into earlier_revisions
    select licenses.id, revision - 1, valid_from, valid_to,
      coalesce(min(happened_at) filter (where action <> 'license_refunded'), max(happened_at))
    from licenses
    join audit_events on audit_events.org_id = licenses.org_id and subject = card_number
    where status = 'revoked' and action in ('license_revoked', 'license_reissued', 'license_refunded')
    group by licenses.id`,

  `alter table inspection_logs add misdated_as timestamptz`,
];
