import { contract } from '@parvis/core/api/contract';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const { employee } = await server.seedTeam();

function postJson(path: string, body: string, headers = {}) {
  return employee.fetchPath(path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

test('OpenAPI describes every endpoint of the contract', async () => {
  const { paths } = await (await server.anonymous.fetchPath('/openapi.json')).json();
  const keys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(keys).toEqual(expect.arrayContaining(Object.keys(contract)));
});

test('responses carry HSTS and a policy that allows only the app’s own scripts', async () => {
  const { headers } = await server.anonymous.fetchPath('/health');
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
  expect(headers.get('content-security-policy')).toContain("default-src 'none';script-src 'self';");
});

test('an error is worded in the caller’s language', async () => {
  const response = await postJson('/auth/code', '{"email":"a@unknown.example"}', {
    'accept-language': 'de, fr-CH;q=0.8, en;q=0.5',
  });
  expect(await response.json()).toEqual({
    code: 'company_not_registered',
    message: 'Votre entreprise n’est pas enregistrée',
  });
});

test('malformed JSON gets a 400', async () => {
  expect((await postJson('/expense-lines', '{"date":')).status).toBe(400);
});

test('an empty JSON body is accepted where no body is needed', async () => {
  expect((await postJson('/notifications/read', '')).status).toBe(204);
});

test('an oversized body gets a 413 that names the limit', async () => {
  const response = await postJson('/expense-lines', JSON.stringify({ note: 'x'.repeat(270_000) }));
  expect([response.status, (await response.json()).message]).toEqual([
    413,
    'A request can be 256 kB at most',
  ]);
});

test.each([{ limit: 101 }, { cursor: Buffer.from('a\x1fb').toString('base64url') }, { cursor: 'YQ' }])(
  'the page query %j gets a 422',
  async (query) => {
    await expect(employee.call('GET /expense-lines', { query })).rejects.toMatchObject({ status: 422 });
  },
);

test('a request from another origin gets no CORS permission', async () => {
  const { headers } = await employee.fetchPath('/me', { headers: { origin: 'https://other.example' } });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('a full database queue gets a 503, and the server recovers', async () => {
  let releaseConnections;
  const blocker = new Promise((resolve) => (releaseConnections = resolve));
  const transactions = Array.from({ length: 1020 }, () =>
    server.services.database.transaction().execute(() => blocker),
  );
  const overloadedResponse = await employee.fetchPath('/me');
  releaseConnections();
  await Promise.all(transactions);
  expect([overloadedResponse.status, (await employee.fetchPath('/me')).status]).toEqual([503, 200]);
});
