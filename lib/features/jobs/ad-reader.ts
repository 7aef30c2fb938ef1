export type AdReader = typeof import('@/domain/ads');

/** The only way to the readers of ads and files: what two routes import joins the first web load. */
export function loadAdReader(): Promise<AdReader> {
  return import('@/domain/ads');
}
