import pg from 'pg';
import { expect, test } from 'vitest';
import { localEnvironment } from '@/dev/environment';
import { readConfig } from './config';

const COMPLETE = localEnvironment('postgres://localhost/kannwas', 'https://kannwas.example');
const configWith = (changes) => readConfig({ ...COMPLETE, ...changes });

test.each(Object.keys(COMPLETE))('a missing or empty %s is named', (name) => {
  expect(() => readConfig({})).toThrow(`${name} is missing`);
  expect(() => configWith({ [name]: '' })).toThrow(new RegExp(`^${name} is missing$`));
});

test.each([
  ['PUBLIC_URL', 'http://kannwas.example'],
  ['PUBLIC_URL', 'http://localhost.kannwas.example'],
  ['PUBLIC_URL', 'http://127.0.0.1.kannwas.example'],
  ['PUBLIC_URL', 'https://kannwas.example/app'],
  ['PUBLIC_URL', 'kannwas.example'],
  ['SMTP_URL', 'https://user:password@mail.example'],
  ['SMTP_URL', 'smtp:mail.example'],
  ['SENTRY_DSN', 'http://key@sentry.example/1'],
  ['APP_SECRET', 'tiny'],
  ['OPERATOR_EMAIL', 'nobody'],
  ['MAIL_FROM', 'Kannwas'],
  ['MAIL_FROM', 'Kannwas <post@>'],
  ['MAIL_FROM', 'a@kannwas.example, b@kannwas.example'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['APPLE_APP_ID', 'de.kannwas.app'],
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['ANDROID_CERT_SHA256', '12:34'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => configWith({ [name]: value })).toThrow(new RegExp(`^${name} `));
  expect(() => configWith({ [name]: value })).not.toThrow(value);
});

test.each([
  ['https://Kannwas.example/', { publicUrl: 'https://kannwas.example', host: '127.0.0.1', port: 3000 }],
  ['http://localhost:8080', { host: '127.0.0.1', port: 8080 }],
  ['http://[::1]:8080', { host: '::1', port: 8080 }],
])('at %s the server listens as %o', (PUBLIC_URL, expected) => {
  expect(configWith({ PUBLIC_URL })).toMatchObject(expected);
});

test('HOST opens other interfaces', () => {
  expect(configWith({ HOST: '0.0.0.0' }).host).toBe('0.0.0.0');
});

test.each(['post@kannwas.example', 'Kannwas, Jobs <post@kannwas.example>', '"Jörg" <post@büro.example>'])(
  'mail may come from %s',
  (MAIL_FROM) => expect(configWith({ MAIL_FROM }).mailFrom).toBe(MAIL_FROM),
);

test.each([
  ['100%sicher', '100%sicher'],
  ['a#b', 'a#b'],
  ['123#%41', '123#%41'],
  ['a/b?c@d:e ü', 'a/b?c@d:e ü'],
  ['a%23b%25', 'a#b%'],
])('the password %s reaches PostgreSQL and SMTP as %s', (typed, password) => {
  const { databaseUrl, smtpUrl } = configWith({
    DATABASE_URL: `postgres://app:${typed}@db.example:5433/kannwas?application_name=a@b`,
    SMTP_URL: `smtps://post@kannwas.example:${typed}@mail.example`,
  });
  const client = new pg.Client(databaseUrl);
  expect([client.password, client.host, client.port]).toEqual([password, 'db.example', 5433]);
  const smtp = new URL(smtpUrl);
  expect([smtp.username, smtp.password, smtp.host].map(decodeURIComponent)).toEqual([
    'post@kannwas.example',
    password,
    'mail.example',
  ]);
});

test.each([
  'postgres://db.example:5432/kannwas?user=me@home',
  'postgres://app@/kannwas?host=/run/postgresql',
])('%s has no password, and stays as it is', (DATABASE_URL) =>
  expect(configWith({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL),
);
