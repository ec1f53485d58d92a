import { beforeAll, expect, test } from 'vitest';
import { allRoutes } from '../../src/http/all-routes.ts';
import { EXPECTATIONS } from '../support/role-matrix.ts';
import { partsOf } from '../support/sample-server.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

let document;
let operations;
beforeAll(async () => {
  document = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method })),
  );
});

const operationNamed = (name) => operations.find(({ operationId }) => operationId === name);

test('lists every endpoint once, with every field that it takes and what it gives', () => {
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(allRoutes.length);
  for (const { endpoint } of allRoutes) {
    const { method, path, summary, parameters, requestBody, responses } = operationNamed(endpoint.name);
    const json = requestBody?.content['application/json'];
    const fields = [
      ...parameters.filter((parameter) => parameter.in !== 'header').map(({ name }) => name),
      ...(json ? Object.keys(json.schema.properties) : requestBody ? ['file'] : []),
    ];
    expect([method.toUpperCase(), path.replace(/{(\w+)}/g, ':$1')]).toEqual([endpoint.method, endpoint.path]);
    expect(fields.sort(), endpoint.name).toEqual(Object.keys(endpoint.input.shape).sort());
    expect(summary).toBeTruthy();
    expect(Object.keys(responses)).toEqual([endpoint.creates ? '201' : '200', 'default']);
  }
});

test('says who may call each', () => {
  for (const { name, needs, roles } of EXPECTATIONS) {
    const { security, description, parameters } = operationNamed(name);
    expect(security, name).toEqual(needs === 'nothing' ? [] : [{ token: [] }]);
    expect(
      parameters.some((parameter) => parameter.name === 'X-Business-Id'),
      name,
    ).toBe(needs === 'membership');
    if (roles) expect(description, name).toContain(`Roles: ${roles.join(', ')}.`);
  }
});

test('is well formed: path parameters are declared, no two paths are alike, and references lead somewhere', () => {
  for (const { path, parameters } of operations) {
    const declared = parameters.filter((parameter) => parameter.in === 'path' && parameter.required);
    expect(declared.map(({ name }) => `{${name}}`).sort(), path).toEqual(
      [...(path.match(/{\w+}/g) ?? [])].sort(),
    );
  }
  const shapes = Object.keys(document.paths).map((path) => path.replace(/{\w+}/g, '{}'));
  expect(shapes).toEqual([...new Set(shapes)]);
  for (const { value } of partsOf(document).filter(({ path }) => path.at(-1) === '$ref'))
    expect(
      value
        .split('/')
        .slice(1)
        .reduce((part, key) => part?.[key], document),
      value,
    ).toBeDefined();
});
