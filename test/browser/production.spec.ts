import { expect } from '@playwright/test';
import { getButton, getField, getText } from '../support/browserPages';
import { hrEmail, runProgram, test } from '../support/production';

test.use({ ignoreHTTPSErrors: true });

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
