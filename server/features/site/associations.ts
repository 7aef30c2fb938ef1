import appLinks from '@/domain/app-links.json';
import type { Config } from '@/server/config';
import { Refusal } from '@/server/errors';

// By these two files, a phone lets the app use this site's passkeys and open its links.

// A job's poster lies below its page, and stays in the browser.
const UUID_LENGTH = 36;

export function appleAssociation({ appleAppId }: Config): object {
  if (!appleAppId) throw new Refusal('not_found');
  const components = [
    ...appLinks.screenPrefixes.map((prefix) => `${prefix}*`),
    appLinks.jobPagePrefix + '?'.repeat(UUID_LENGTH),
  ].map((path) => ({ '/': path }));
  return {
    webcredentials: { apps: [appleAppId] },
    applinks: { details: [{ appIDs: [appleAppId], components }] },
  };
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
