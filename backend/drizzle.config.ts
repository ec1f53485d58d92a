// Tells drizzle-kit where the tables and the migrations are.
import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/db/schema',
  out: './migrations',
  casing: 'snake_case',
});
