import type { Config } from '@/server/config';
import { Refusal } from '@/server/errors';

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

export function appleAssociation({ appleAppId }: Config): object {
  if (!appleAppId) throw new Refusal('not_found');
  return { webcredentials: { apps: [appleAppId] } };
}

export function androidAssociation({ androidPackage, androidCertificates }: Config): object[] {
  if (!androidPackage || androidCertificates.length === 0) throw new Refusal('not_found');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificates,
      },
    },
  ];
}
