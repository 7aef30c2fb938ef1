import * as yup from 'yup';
import type { Operator } from '@/domain/types/account';

export interface Config {
  databaseUrl: string;
  poolSize: number;
  smtpUrl: string;
  mailFrom: string;
  secret: string;
  /** The origin at which users open the app. */
  publicUrl: string;
  host: string | undefined;
  port: number;
  trustedProxies: string;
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
  DATABASE_URL: needed,
  SMTP_URL: url(
    'an smtp:// or smtps:// URL',
    ({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname !== '',
  ).required(MISSING),
  MAIL_FROM: needed,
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
  HOST: yup.string(),
  PORT: count(0).max(65535),
  DATABASE_POOL_SIZE: count(2).default(10),
  RATE_LIMIT_PER_MINUTE: count(1).default(600),
  TRUSTED_PROXIES: yup.string().default('loopback, linklocal, uniquelocal'),
  LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SENTRY_DSN: url('an https:// URL', (parsed) => parsed.protocol === 'https:' || isLoopback(parsed)),
  APPLE_APP_ID: yup.string(),
  ANDROID_PACKAGE: yup.string(),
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
    mailFrom: env.MAIL_FROM,
    secret: env.APP_SECRET,
    publicUrl: publicUrl.origin,
    host: env.HOST ?? direct?.hostname.replace('localhost', '127.0.0.1').replace('[::1]', '::1'),
    port: env.PORT ?? Number(direct?.port || 3000),
    trustedProxies: env.TRUSTED_PROXIES,
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    operator: { name: env.OPERATOR_NAME, address: env.OPERATOR_ADDRESS, email: env.OPERATOR_EMAIL },
    sentryDsn: env.SENTRY_DSN,
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256?.match(/[\dA-F:]+/g) ?? [],
  };
}
