import { test as base, expect } from '@playwright/test';

import { drive } from './app';
import { serveBuild } from './serve';

export const MONDAY = '2026-03-09';
export const MORNING = '2026-03-09T07:30:00Z';

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});
