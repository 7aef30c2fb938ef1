import express, { type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';

// These file names hold a hash of their content.
const IMMUTABLE = /[/\\](_expo|assets)[/\\]/;

/** Serves the exported web app, and its page for any address that a browser navigates to. */
export function serveWebApp(directory: string): RequestHandler {
  const files = serveCompressed(directory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, file) => {
        const immutable = IMMUTABLE.test(file.slice(directory.length));
        response.setHeader('Cache-Control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  const page: RequestHandler = (request, response, next) => {
    if (request.accepts('html', 'json') !== 'html' || /\.\w+$/.test(request.path)) return next();
    request.url = '/index.html';
    return files(request, response, next);
  };
  return express.Router().use(files, page);
}
