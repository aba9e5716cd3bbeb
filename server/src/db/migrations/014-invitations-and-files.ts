export const invitationsAndFiles = [
  // An address has one invitation, with a link for each time that it was sent.
  `alter table invitations
    add column token_digests text[],
    add column is_paused boolean not null default false,
    add column accepted_by uuid references users on delete cascade,
    alter column sender_id drop not null,
    drop constraint invitations_sender_id_fkey,
    add foreign key (sender_id) references users on delete set null`,
  `update invitations set token_digests = array[token_digest]`,
  `alter table invitations drop column token_digest, alter column token_digests set not null`,
  `create index on invitations using gin (token_digests)`,

  // These find the area that an upload belongs to, by the upload's address.
  `create index on areas using gin (photos jsonb_path_ops)`,
  `create index on area_files (url)`,

  // For finding a member's earlier cards.
  `create index on issued_licenses (listed_as)`,

  // A mailed permit lacks its address only when the account with that address was deleted.
  `update licenses set holder_phone = null
    where user_id is null and id in
      (select license_id from issued_licenses where token_digest is not null and email is null)`,
];
