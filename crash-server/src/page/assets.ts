import { readFileSync } from 'node:fs';
import { Hono } from 'hono';

const font = (name: string) => ({ type: 'font/woff2', url: import.meta.resolve(`@fontsource/${name}-normal.woff2`) });

const ASSETS = {
  // This runs from dist/server.mjs.
  'page.css': { type: 'text/css', url: import.meta.resolve('../src/page/page.css') },
  'regular.woff2': font('barlow/files/barlow-latin-400'),
  'semibold.woff2': font('barlow/files/barlow-latin-600'),
  'numerals.woff2': font('barlow-semi-condensed/files/barlow-semi-condensed-latin-600'),
};

export function assetRoutes() {
  const routes = new Hono();
  for (const [name, { type, url }] of Object.entries(ASSETS)) {
    const bytes = readFileSync(new URL(url));
    routes.get(`/assets/${name}`, (c) => c.body(bytes, 200, { 'Content-Type': type, 'Cache-Control': 'max-age=3600' }));
  }
  return routes;
}
