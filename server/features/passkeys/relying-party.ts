import type { Config } from '@/server/config';

export function relyingPartyId({ publicUrl }: Config): string {
  return new URL(publicUrl).hostname;
}

/** Browsers and iOS name the site as their origin. An Android app names the certificate that it is signed with. */
export function expectations(config: Config): {
  expectedRPID: string;
  expectedOrigin: string[];
  requireUserVerification: true;
} {
  const androidOrigins = config.androidCertificates.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedRPID: relyingPartyId(config),
    expectedOrigin: [config.publicUrl, ...androidOrigins],
    requireUserVerification: true,
  };
}
