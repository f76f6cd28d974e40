import { defineConfig } from 'vitest/config';

const folders = {
  shared: 'shared/tests',
  server: 'server/tests',
  logic: 'mobile/tests/logic',
  repository: 'tests',
};

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    projects: Object.entries(folders).map(([name, folder]) => ({
      extends: true,
      test: { name, include: [`${folder}/**/*.test.ts`] },
    })),
  },
});
