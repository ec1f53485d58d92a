// The public shop of each business.
import { Router } from 'express';
import type { Services } from '../services.ts';

export function storefrontRouter(_services: Services): Router {
  return Router();
}
