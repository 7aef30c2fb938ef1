import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '@/server/config';

export function securityHeaders({ publicUrl, sentryDsn }: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: [
          "'self'",
          'blob:',
          publicUrl.replace(/^http/, 'ws'),
          ...(sentryDsn ? [new URL(sentryDsn).origin] : []),
        ],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
}
