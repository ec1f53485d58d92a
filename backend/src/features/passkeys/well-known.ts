// The files by which phones tie passkeys to this server.
import { Router } from 'express';
import type { Services } from '../../services.ts';

export function wellKnownRouter(_services: Services): Router {
  return Router();
}
