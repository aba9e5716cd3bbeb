export const guests = [
  // Only a confirmed address tells who a buyer is. The network is kept while an order may hold shares.
  `alter table orders add is_confirmed boolean not null default false, add network_digest text`,
  `update orders set is_confirmed = true where user_id is not null`,
  `create index on orders (network_digest) where network_digest is not null`,
];
