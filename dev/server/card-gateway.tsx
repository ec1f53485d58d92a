// A stand-in for a card gateway, with a pay page.
import { Router } from 'express';

export function cardGatewayRouter(_ownUrl: string): Router {
  return Router();
}
