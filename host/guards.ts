import type { MiddlewareHandler } from 'hono';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/i;

/**
 * Any web page can send requests to a loopback port, and can point a name of its own at one. The first gives itself
 * away in Origin, the second in Host.
 */
export const ownPageOnly: MiddlewareHandler = async (context, next) => {
  const host = context.req.header('Host') ?? '';
  const origin = context.req.header('Origin');
  if (!LOOPBACK_HOST.test(host)) return context.text('Refused: open this app at localhost or 127.0.0.1.', 403);
  if (origin !== undefined && origin !== `http://${host}`) {
    return context.text('Refused: the request came from another site.', 403);
  }
  return next();
};
