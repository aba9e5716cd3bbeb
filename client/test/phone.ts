/** Stand-ins for the native modules under the store. The SQL runs on Node's own SQLite. */
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const databases = new Map<string, InstanceType<typeof DatabaseSync>>();
const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

export const phone = {
  /** While true, every write to a database fails. */
  isDiskFull: false,
  /** Runs before each write to a database, and may throw to fail it. */
  beforeWrite: undefined as ((sql: string) => unknown) | undefined,
  secrets: new Map<string, string>(),
  preferences: new Map<string, string>(),
  /** Where each database was asked to lie. Undefined is the default, backed-up directory. */
  directories: new Map<string, string | undefined>(),
  databases,
  setNetwork(isConnected: boolean) {
    for (const listener of networkListeners) listener({ isConnected });
  },
};

export const sqlite = {
  async openDatabaseAsync(name: string, _options?: object, directory?: string) {
    const database = databases.get(name) ?? new DatabaseSync(':memory:');
    databases.set(name, database);
    phone.directories.set(name, directory);
    return {
      async execAsync(sql: string) {
        if (sql.startsWith('DROP')) await phone.beforeWrite?.(sql);
        database.exec(sql);
      },
      getAllAsync: async (sql: string, params: string[]) => database.prepare(sql).all(...params),
      async runAsync(sql: string, params: string[]) {
        await phone.beforeWrite?.(sql);
        if (phone.isDiskFull) throw new Error('database or disk is full');
        return database.prepare(sql).run(...params);
      },
    };
  },
};

export const secureStore = {
  getItemAsync: async (key: string) => phone.secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.secrets.set(key, value),
  deleteItemAsync: async (key: string) => void phone.secrets.delete(key),
};

export const network = {
  addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
};

export const keyValueStore = {
  getItemSync: (key: string) => phone.preferences.get(key) ?? null,
  setItemSync: (key: string, value: string) => void phone.preferences.set(key, value),
};
