export const documentVersions = [
  `alter table catalogue_entries add version integer not null default 0`,
  `alter table snapshots add version integer not null default 0`,

  // It names no columns, so a change to one that is added later also reaches inspectors.
  // Deferred, so that the organization's counter is the last lock taken and is held only while
  // committing. A transaction that changes several organizations' licenses does so in id order.
  `drop trigger sync_to_inspectors on licenses`,
  `create constraint trigger sync_to_inspectors
    after insert or update on licenses
    deferrable initially deferred
    for each row when (new.status <> 'pending')
    execute function note_license_change()`,
];
