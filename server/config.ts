import express from 'express';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as yup from 'yup';
import type { Operator } from '@/domain/types/account';

export interface Config {
  databaseUrl: string;
  poolSize: number;
  smtpUrl: string;
  /** How many job alerts a process sends at a time. */
  alertConnections: number;
  mailFrom: string;
  secret: string;
  /** The origin at which users open the app. */
  publicUrl: string;
  host: string | undefined;
  port: number;
  /** Their addresses, or how many stand in front of the server. */
  trustedProxies: string | number;
  requestsPerMinute: number;
  logLevel: string;
  operator: Operator;
  sentryDsn: string | undefined;
  appleAppId: string | undefined;
  androidPackage: string | undefined;
  androidCertificates: string[];
}

export function isLoopback({ hostname }: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

// The password reaches to the last @ before the query.
const CREDENTIALS = /^(\w+:\/\/)([^:/?]*):((?:(?!\?\w+=).)*)@/;

function percentEncoded(text: string): string {
  try {
    return encodeURIComponent(/[#/?]/.test(text) ? text : decodeURIComponent(text));
  } catch {
    return encodeURIComponent(text);
  }
}

/** A password may be percent-encoded, or pasted as it is. */
function encodeCredentials(address: string | undefined): string | undefined {
  return address?.replace(
    CREDENTIALS,
    (_match, scheme: string, user: string, password: string) =>
      `${scheme}${percentEncoded(user)}:${percentEncoded(password)}@`,
  );
}

function isOneMailbox(text: string): boolean {
  const [mailbox, ...others] = parseAddresses(text, { flatten: true });
  return others.length === 0 && /^[^\s@]+@[^\s@]+$/.test(mailbox?.address ?? '');
}

function proxySetting(text: string): string | number {
  return /^\d+$/.test(text) ? Number(text) : text;
}

function isProxySetting(text: string): boolean {
  try {
    express().set('trust proxy', proxySetting(text));
    return true;
  } catch {
    return false;
  }
}

const MISSING = '${path} is missing';
const needed = yup.string().trim().required(MISSING);

function url(expected: string, fits: (parsed: URL) => boolean): yup.StringSchema {
  return yup
    .string()
    .trim()
    .test(
      'url',
      `\${path} must be ${expected}`,
      (value) => !value || (URL.canParse(value) && fits(new URL(value))),
    );
}

function count(min: number): yup.NumberSchema {
  return yup.number().typeError('${path} must be a number').integer().min(min);
}

const environmentSchema = yup.object({
  DATABASE_URL: needed.transform(encodeCredentials),
  SMTP_URL: url(
    'an smtp:// or smtps:// URL',
    ({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname !== '',
  )
    .transform(encodeCredentials)
    .required(MISSING),
  MAIL_FROM: needed.test(
    'mailbox',
    '${path} must hold one address, such as "Name <post@example.org>"',
    (value) => !value || isOneMailbox(value),
  ),
  APP_SECRET: needed.min(16, '${path} is too short: make one with `openssl rand -hex 32`'),
  PUBLIC_URL: url(
    'an https:// address without a path (http:// is for loopback only)',
    (parsed) =>
      parsed.pathname === '/' &&
      (parsed.protocol === 'https:' || (parsed.protocol === 'http:' && isLoopback(parsed))),
  ).required(MISSING),
  OPERATOR_NAME: needed,
  OPERATOR_ADDRESS: needed,
  OPERATOR_EMAIL: needed.email(),
  HOST: yup.string().trim(),
  PORT: count(0).max(65535),
  DATABASE_POOL_SIZE: count(2).default(10),
  SMTP_ALERT_CONNECTIONS: count(1).default(20),
  RATE_LIMIT_PER_MINUTE: count(1).default(600),
  TRUSTED_PROXIES: yup
    .string()
    .trim()
    .default('loopback, linklocal, uniquelocal')
    .test(
      'proxies',
      '${path} must be the number of proxies, or their addresses or subnets with commas between',
      isProxySetting,
    ),
  LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SENTRY_DSN: url('an https:// URL', (parsed) => parsed.protocol === 'https:' || isLoopback(parsed)),
  APPLE_APP_ID: yup
    .string()
    .trim()
    .matches(/^[\dA-Z]+\.\S+$/, '${path} must be <team id>.<bundle identifier>'),
  ANDROID_PACKAGE: yup.string().trim(),
  ANDROID_CERT_SHA256: yup
    .string()
    .uppercase()
    .matches(
      /^\s*(([\dA-F]{2}:){31}[\dA-F]{2}[\s,]*)+$/,
      '${path} must hold SHA-256 fingerprints such as AB:CD:…',
    ),
});

function readEnvironment(
  environment: Record<string, string | undefined>,
): yup.InferType<typeof environmentSchema> {
  const given = Object.keys(environmentSchema.fields).map((name) => [name, environment[name] || undefined]);
  try {
    return environmentSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw yup.ValidationError.isError(error) ? new Error(error.errors.join('\n')) : error;
  }
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const env = readEnvironment(environment);
  const publicUrl = new URL(env.PUBLIC_URL);
  // Plain HTTP has no proxy in front of it, so it listens where the address says and nowhere else.
  const direct = publicUrl.protocol === 'http:' ? publicUrl : undefined;
  return {
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    alertConnections: env.SMTP_ALERT_CONNECTIONS,
    mailFrom: env.MAIL_FROM,
    secret: env.APP_SECRET,
    publicUrl: publicUrl.origin,
    host:
      env.HOST || (direct?.hostname ?? 'localhost').replace('localhost', '127.0.0.1').replace('[::1]', '::1'),
    port: env.PORT ?? Number(direct?.port || 3000),
    trustedProxies: proxySetting(env.TRUSTED_PROXIES),
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    operator: { name: env.OPERATOR_NAME, address: env.OPERATOR_ADDRESS, email: env.OPERATOR_EMAIL },
    sentryDsn: env.SENTRY_DSN,
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256?.match(/[\dA-F:]+/g) ?? [],
  };
}
