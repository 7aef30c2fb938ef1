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
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['ANDROID_CERT_SHA256', '12:34'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => configWith({ [name]: value })).toThrow(new RegExp(`^${name} `));
  expect(() => configWith({ [name]: value })).not.toThrow(value);
});

test.each([
  ['https://Kannwas.example/', { publicUrl: 'https://kannwas.example', host: undefined, port: 3000 }],
  ['http://localhost:8080', { host: '127.0.0.1', port: 8080 }],
  ['http://[::1]:8080', { host: '::1', port: 8080 }],
])('at %s the server listens as %o', (PUBLIC_URL, expected) => {
  expect(configWith({ PUBLIC_URL })).toMatchObject(expected);
});
