// The app's `@/` imports. dependency-cruiser reads aliases in webpack's form, and cannot follow a tsconfig in a subfolder.
import { resolve } from 'node:path';

export default { resolve: { alias: { '@': resolve(import.meta.dirname, '../../frontend') } } };
