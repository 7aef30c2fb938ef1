import type { ErrorEvent } from '@sentry/react-native';

const OWN_SCRIPT = /[\w-]+-[0-9a-f]{32}\.js$/;

/** Expo writes it into a script's last line. All scripts lie in one folder, and the browser has them cached. */
async function debugIdOf(filename: string): Promise<string | undefined> {
  const [name] = OWN_SCRIPT.exec(filename) ?? [];
  const sibling = document.querySelector<HTMLScriptElement>('script[src^="/_expo/"]');
  if (!name || !sibling) return undefined;
  const script = await fetch(new URL(name, sibling.src))
    .then((response) => response.text())
    .catch(() => '');
  return /^\/\/# debugId=(\S+)/m.exec(script)?.[1];
}

/** In a browser, adds the ids by which Sentry finds the source maps of a report's frames. */
export async function withDebugIds(event: ErrorEvent): Promise<ErrorEvent> {
  const frames = event.exception?.values?.flatMap(({ stacktrace }) => stacktrace?.frames ?? []) ?? [];
  const images = await Promise.all(
    [...new Set(frames.flatMap(({ filename }) => filename ?? []))].map(async (code_file) => {
      const debug_id = await debugIdOf(code_file);
      return debug_id ? [{ type: 'sourcemap' as const, code_file, debug_id }] : [];
    }),
  );
  return { ...event, debug_meta: { images: images.flat() } };
}
