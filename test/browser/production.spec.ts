import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect } from '@playwright/test';
import { HttpClient } from '../../dev/server/httpClient';
import { getButton, getField, getText } from '../support/browserPages';
import { hrEmail, runProgram, test } from '../support/production';

test.use({ ignoreHTTPSErrors: true });

// Each worker that takes one of these tests has to start afresh.
test.describe.configure({ mode: 'default' });

test('after add-company, HR signs in over TLS and opens a socket', async ({
  installation,
  page,
}, testInfo) => {
  const [certFile, keyFile] = [testInfo.outputPath('cert.pem'), testInfo.outputPath('key.pem')];
  await runProgram('openssl', [
    'req',
    '-x509',
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-subj',
    '/CN=localhost',
    '-out',
    certFile,
    '-keyout',
    keyFile,
  ]);
  await installation.addCompany();
  const { url } = await installation.startServer({
    PUBLIC_URL: 'https://localhost',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  });

  await page.goto(url);
  const code = installation.inbox.waitForCode(hrEmail);
  const socketFrames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => socketFrames.push(`${socket.url()} ${payload}`)),
  );
  await getField(page, 'Work e-mail').fill(hrEmail);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Code').fill(await code);

  await expect(getText(page, 'Hello, Hanna Reyes')).toBeVisible();
  await expect.poll(() => socketFrames).toContainEqual(expect.stringMatching(/^wss:.* 40\{"sid"/));
});

for (const [proxy, protocol, expectedStatus] of [
  ['127.0.0.1', 'https', 200],
  ['127.0.0.1', 'http', 403],
  ['127.0.0.2', 'https', 403],
]) {
  test(`with TRUST_PROXY=${proxy}, ${protocol} forwarded by 127.0.0.1 gets ${expectedStatus}`, async ({
    installation,
  }) => {
    const { url } = await installation.startServer({
      PUBLIC_URL: 'https://parvis.example.com',
      TRUST_PROXY: proxy,
    });
    expect((await fetch(`${url}/app/`, { headers: { 'x-forwarded-proto': protocol } })).status).toBe(
      expectedStatus,
    );
  });
}

test('the server does not start on a plain-HTTP public address', async ({ installation }) => {
  await expect(installation.startServer({ PUBLIC_URL: 'http://parvis.example.com' })).rejects.toThrow(
    'code 1: PUBLIC_URL must use https',
  );
});

test('add-company outside the euro asks for the rate, without a stack trace', async ({ installation }) => {
  await expect(installation.addCompany({ currency: 'CHF' })).rejects.toMatchObject({
    stderr: 'A company in CHF needs --euro-rate: the number of CHF per euro.\n',
  });
});

test('two nodes that start together migrate an empty database once', async ({ installation }) => {
  const servers = await Promise.all([installation.startServer(), installation.startServer()]);
  expect(await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/ready`)).status))).toEqual([
    200, 200,
  ]);
});

test('scripts are compressed and cached for good', async ({ installation }) => {
  const { url } = await installation.startServer();
  const [, scriptPath] = /<script src="([^"]+)"/.exec(await (await fetch(`${url}/app/`)).text());
  const { headers } = await fetch(url + scriptPath, { headers: { 'accept-encoding': 'br' } });
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    'public, max-age=31536000, immutable',
  ]);
});

test('metrics are served on their own port only', async ({ installation }) => {
  const server = await installation.startServer({ METRICS_PORT: '0' });
  const [, metricsUrl] = /Metrics served at ([^"]+)/.exec(server.getOutput());
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  expect(await (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
    'parvis_http_request_duration_seconds_count{',
  );
});

test('logs carry request ids but no address, code, token or query', async ({ installation }) => {
  await installation.addCompany();
  const server = await installation.startServer();
  const client = new HttpClient(server.url);
  const [code] = await Promise.all([
    installation.inbox.waitForCode(hrEmail),
    client.call('POST /auth/code', { body: { email: hrEmail } }),
  ]);
  const { token } = await client.call('POST /auth/verify', { body: { email: hrEmail, code } });
  await new HttpClient(server.url, token).call('GET /users', { query: { q: 'confidential' } });
  await server.stop();
  expect(server.getOutput()).toMatch(/"reqId":"[\w-]{36}".*"route":"\/users"/);
  expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${hrEmail}|confidential`));
});

test('SIGTERM lets a request in flight finish', async ({ installation }) => {
  await installation.addCompany();
  const server = await installation.startServer();
  const request = httpRequest(`${server.url}/auth/code`, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCode = server.stop();
  await expect
    .poll(() =>
      fetch(`${server.url}/ready`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  const [response] = await once(request.end(JSON.stringify({ email: hrEmail })), 'response');
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
