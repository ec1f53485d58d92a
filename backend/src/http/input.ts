// Reads a request's path, query and body into one checked input.
import { promisify } from 'node:util';
import { type Endpoint, takesJson } from '@pedhi/core/api/endpoint';
import { check } from '@pedhi/core/api/problems';
import { Refusal, refuse } from '@pedhi/core/api/refusals';
import type { Language } from '@pedhi/core/rules/language';
import express, { type Request, type Response } from 'express';
import { requireWithinJsonLimits } from './json-limits.ts';

const MEGABYTE = 1024 * 1024;

type InputReader = (
  request: Request,
  response: Response,
  language: Language,
) => Promise<Record<string, unknown>>;

export function inputReader(endpoint: Endpoint): InputReader {
  const options = { limit: endpoint.uploadBytes ?? MEGABYTE, type: () => true };
  const parseBody = promisify(
    endpoint.uploadBytes
      ? express.raw(options)
      : express.json({
          ...options,
          verify: (_request, _response, body, charset) => requireWithinJsonLimits(body, charset),
        }),
  );

  async function readBody(request: Request, response: Response): Promise<object | undefined> {
    await parseBody(request, response).catch((fault: { status?: number }) => {
      if (fault instanceof Refusal) throw fault;
      throw fault.status === 413
        ? refuse.too_large({ megabytes: options.limit / MEGABYTE })
        : refuse.unreadable_request();
    });
    if (Array.isArray(request.body)) throw refuse.unreadable_request();
    return request.body as object | undefined;
  }

  return async (request, response, language) => {
    const fields = takesJson(endpoint) ? await readBody(request, response) : request.query;
    const upload = endpoint.uploadBytes ? { file: await readBody(request, response) } : undefined;
    return check(endpoint.input, { ...fields, ...upload, ...request.params }, language);
  };
}
