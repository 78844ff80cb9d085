import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './shared/database/schema',
  out: './shared/database/migrations',
  casing: 'snake_case',
});
