// The OpenAPI document, made from the endpoint declarations.
import { API_ROOT, type Endpoint, takesJson } from '@pedhi/core/api/endpoint';
import { refusalBody } from '@pedhi/core/api/refusals';
import { may, ROLES } from '@pedhi/core/rules/roles';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

const asJson = (schema: JsonSchema): object => ({ 'application/json': { schema } });
const header = (name: string, required: boolean): object => ({
  name,
  in: 'header',
  required,
  schema: { type: 'string' },
});

function whoMayCall({ access, apps }: Endpoint): string {
  if (access === 'public') return 'Needs no sign-in.';
  if (access === 'signed_in') return 'For any signed-in user.';
  const roles = `Roles: ${ROLES.filter((role) => may(role, access)).join(', ')}.`;
  return apps ? `${roles} Needs one of these apps: ${apps.join(', ')}.` : roles;
}

function operation(endpoint: Endpoint): object {
  const { access, method, path } = endpoint;
  const { properties = {}, required = [] } = schemaOf(endpoint.input, 'input');
  const inPath = (name: string): boolean => path.split('/').includes(`:${name}`);
  const inBody = (name: string): boolean => (takesJson(endpoint) ? !inPath(name) : name === 'file');
  const fields = Object.entries(properties);

  const parameters: object[] = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  if (access !== 'public' && access !== 'signed_in') parameters.push(header('X-Business-Id', true));
  if (access !== 'public' && method !== 'GET') parameters.push(header('Idempotency-Key', false));

  const bodyFields = fields.filter(([name]) => inBody(name));
  const content = endpoint.uploadBytes
    ? { 'application/octet-stream': {} }
    : asJson({
        type: 'object',
        properties: Object.fromEntries(bodyFields),
        required: required.filter(inBody),
      });
  return {
    operationId: endpoint.name,
    summary: endpoint.summary,
    description: whoMayCall(endpoint) + (endpoint.heavy ? ' It waits in the queue for heavy work.' : ''),
    security: access === 'public' ? [] : [{ token: [] }],
    parameters,
    requestBody: bodyFields.length > 0 ? { content } : undefined,
    responses: {
      [endpoint.creates ? 201 : 200]: {
        description: 'Done',
        content: asJson(schemaOf(endpoint.output, 'output')),
      },
      default: { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Refusal' }) },
    },
  };
}

export function openApiDocument(declared: Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of declared) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      operation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pedhi', version: '1' },
    servers: [{ url: API_ROOT }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: schemaOf(refusalBody, 'output') },
    },
  };
}
