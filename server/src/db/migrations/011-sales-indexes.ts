export const salesIndexes = [
  // Holds all that the sales list filters on, so that even a search for one letter need not visit the table.
  `create index sales_list on licenses (org_id, created_at, id)
    include (price_paid_ore, refunded_ore, valid_from, valid_to, area_id, status, card_number, holder_search)`,
  `drop index licenses_org_id_created_at_id_idx`,
  `create index on licenses (org_id, valid_to) where status = 'paid'`,
  `create index on licenses (org_id, created_at, id) where status = 'revoked'`,

  // For three letters or digits and more. Without `fastupdate`, no purchase pays for others' entries.
  `create extension if not exists pg_trgm`,
  `create extension if not exists btree_gin`,
  `create index sales_search on licenses
    using gin (org_id, holder_search gin_trgm_ops, card_number gin_trgm_ops)
    with (fastupdate = off) where status <> 'pending'`,
];
