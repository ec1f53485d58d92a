// What anyone may ask of the server itself.
import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';

export const systemApi = endpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    input: field.nothing,
    output: field.done,
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    access: 'public',
    input: field.nothing,
    output: z.unknown(),
  },
});
