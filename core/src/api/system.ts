// What anyone may ask of the server itself.
import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';

/** `done` is from 0 to 1, for work that can tell. */
const progress = z.object({ state: z.enum(['none', 'waiting', 'working']), done: z.number().nullable() });
export type Progress = z.infer<typeof progress>;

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
  getProgress: {
    method: 'GET',
    path: '/progress',
    summary: "See how far the caller's heavy request has got on this server",
    access: 'signed_in',
    input: field.nothing,
    output: progress,
  },
});
