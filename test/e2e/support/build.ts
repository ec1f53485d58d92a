// Builds the web bundle once for all tests. REUSE_BUILD=1 keeps the last one, when only tests or the server changed.
import { buildWebApp } from '../../../dev/server/web-build.ts';

export default async function build() {
  if (!process.env.REUSE_BUILD) await buildWebApp();
}
