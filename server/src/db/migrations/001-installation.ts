export const installation = [
  `create table installation (
    only_row boolean primary key default true check (only_row),
    mode text not null check (mode in ('demo', 'serve')),
    epoch uuid not null default gen_random_uuid()
  )`,

  // Things that are done once in a database's life, such as loading the guides.
  `create table completed_tasks (name text primary key)`,

  `create table sync_counters (scope text primary key, value bigint not null)`,

  // The row stays locked until commit, so a scope's values become visible in order.
  `create function advance_sync_counter(counter_scope text, steps integer) returns bigint
   language sql as $$
    insert into sync_counters values (counter_scope, steps)
    on conflict (scope) do update set value = sync_counters.value + steps
    returning value
  $$`,

  `create unlogged table rate_counters (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  )`,
];
