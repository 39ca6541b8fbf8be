import { html } from 'hono/html';

/** Hono's `html` escapes everything put into it, but for other `html`. */
export type Html = ReturnType<typeof html>;

/** Every page is at `/` and links by query alone, so a proxy may mount the server under any path. */
export function layout(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Phone Performance Monitor</title>
        <link rel="stylesheet" href="assets/page.css" />
      </head>
      <body>
        <header>
          <a href="./">
            <svg viewBox="0 0 32 20" aria-hidden="true"><path d="M1 12h8l3-10 5 16 3-9 2 3h9" /></svg>
            Phone Performance Monitor
          </a>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function notice(title: string, advice: Html): Html {
  return html`<section class="panel notice">
    <h2>${title}</h2>
    <p>${advice}</p>
  </section>`;
}

export function lockedPage(): Html {
  const advice = html`Reload and give the token as the password, with any user name. It is in the file
    <code>token</code> in the server's data folder.`;
  return layout('Token needed', notice('This page needs the maintainers’ token', advice));
}
