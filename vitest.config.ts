import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['domain/**/*.test.ts'],
          setupFiles: 'domain/test/seed.ts',
          isolate: false,
        },
      },
    ],
  },
});
