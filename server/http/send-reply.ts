import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { FileReply, JsonReply } from './route';

const SHORT_TEXT = { minLength: 1024, maxLength: 128 * 1024, gzipLevel: 3 };

/** A short text takes a third of the CPU this way, and one write. `compression` streams the rest through threads. */
function sendContent(response: Response, content: Buffer | string): void {
  const { minLength, maxLength, gzipLevel } = SHORT_TEXT;
  const isShortText =
    typeof content === 'string' && content.length >= minLength && content.length <= maxLength;
  if (isShortText && response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(content, { level: gzipLevel }));
  } else {
    response.send(content);
  }
}

export async function sendReply(response: Response, reply: unknown): Promise<void> {
  if (reply === undefined) {
    response.status(204).end();
    return;
  }
  const { content, options } = reply instanceof FileReply ? reply : new JsonReply(JSON.stringify(reply));
  if (options.downloadAs) response.attachment(options.downloadAs);
  if (options.cacheControl) response.set('Cache-Control', options.cacheControl);
  response.status(options.status ?? 200).type(options.type);
  if (content instanceof Readable) await pipeline(content, response);
  else sendContent(response, content);
}
