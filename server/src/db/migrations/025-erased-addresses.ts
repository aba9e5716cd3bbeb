export const erasedAddresses = [
  // Keeps a repair from bringing back the buyer of a lost order, who was erased in the meantime.
  `create table erased_addresses (digest text primary key, erased_at timestamptz not null)`,
];
