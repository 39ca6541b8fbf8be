import { createMiddleware } from 'hono/factory';
import { auth as readBasicAuth } from 'hono/utils/basic-auth';
import { timingSafeEqual } from 'hono/utils/buffer';
import { lockedPage } from './page/layout';
import type { Database } from './store/schema';
import { getToken } from './store/token';

/** Takes the token as a bearer token, or as the password that a browser asks for. */
export function requireToken(db: Database) {
  return createMiddleware(async (c, next) => {
    c.header('Cache-Control', 'no-store');
    const bearer = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const offered = bearer ?? readBasicAuth(c.req.raw)?.password;
    // Read each time, so that a token replaced by one copy is replaced for all.
    if (offered && (await timingSafeEqual(offered, await getToken(db)))) return next();
    return c.html(lockedPage(), 401, { 'WWW-Authenticate': 'Basic realm="Crash reports", charset="UTF-8"' });
  });
}
