import { parseSettings } from '@parvis/server/platform/settings';
import { expect, test } from 'vitest';

const environment = {
  DATABASE_URL: 'postgresql://parvis@localhost/parvis',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'parvis@example.com',
  PUBLIC_URL: 'http://localhost:3000',
};

test('every missing setting is named', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL[^]*SMTP_URL[^]*MAIL_FROM[^]*PUBLIC_URL/);
});

test.each([
  [{ PUBLIC_URL: 'http://parvis.example.com' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'http://127.0.0.1.example.com' }, 'PUBLIC_URL must use https'],
  [{ HOST: '0.0.0.0' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'https://parvis.example.com' }, 'or TRUST_PROXY'],
  [{ PUBLIC_URL: 'https://example.com/parvis' }, 'PUBLIC_URL must have no path'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [{ TLS_CERT_FILE: 'missing.pem' }, 'TLS_CERT_FILE must be'],
  [{ PORT: 'http' }, 'PORT must be'],
])('%j is rejected', (overrides, expectedMessage) => {
  expect(() => parseSettings({ ...environment, ...overrides })).toThrow(expectedMessage);
});
