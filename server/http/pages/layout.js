import escapeHtml from 'escape-html';
import { sha256 } from '../../services/secrets.js';

class Markup extends String {}

// Every value is escaped, unless it is markup itself.
export const html = (strings, ...values) =>
  new Markup(
    String.raw(
      { raw: strings },
      ...values.map(value =>
        value instanceof Markup ? value : escapeHtml(value || ''),
      ),
    ),
  );

const style = `
* { box-sizing: border-box; }
body { margin: 0; background: #f6f8fa; color: #111827;
  font: 16px/1.45 "Noto Sans", system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: grid; place-content: center; justify-items: center; gap: 8px;
  min-height: 30vh; padding: 24px; border-radius: 0 0 32px 32px;
  background: #233e55; color: #fff; font-size: 24px; font-weight: 700; }
main { max-width: 440px; margin: 0 auto; padding: 24px; }
h1 { margin: 0 0 8px; color: #233e55; font-size: 22px; }
p { margin: 8px 0; }
label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 700; }
input { width: 100%; min-height: 52px; padding: 0 16px; font: inherit;
  border: 1px solid #5d768b; border-radius: 14px; background: #fff; color: inherit; }
:focus-visible { outline: 3px solid #5d768b; outline-offset: 2px; }
button { width: 100%; min-height: 56px; margin: 24px 0 8px; font: inherit;
  font-weight: 700; border: 0; border-radius: 28px; background: #233e55;
  color: #fff; cursor: pointer; }
button:active { background: #5d768b; }
a { display: inline-block; padding: 12px 0; color: #233e55; font-weight: 700; }
.hint { color: #4b5563; font-size: 14px; }
.error { color: #b42318; font-weight: 700; }
`;

const styleElement = new Markup(`<style>${style}</style>`);

const policy = [
  "default-src 'none'",
  `style-src 'sha256-${sha256(style, 'base64')}'`,
  // Browsers hold the redirect after a form to this rule too.
  "form-action 'self' movinginventory:",
  "frame-ancestors 'none'",
].join('; ');

const van = html`<svg
  width="64"
  height="64"
  viewBox="0 0 24 24"
  fill="none"
  stroke="currentColor"
  stroke-width="1.5"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <path d="M4 17H2V5h13v12H8M15 9h4l3 4v4h-2M15 17h1" />
  <circle cx="6" cy="17" r="2" />
  <circle cx="18" cy="17" r="2" />
</svg>`;

export const sendPage = (reply, title, content) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(
      String(
        html`<!doctype html>
          <html lang="en">
            <head>
              <meta charset="utf-8" />
              <meta name="viewport" content="width=device-width" />
              <title>${title} · Moving Inventory</title>
              ${styleElement}
            </head>
            <body>
              <header>${van} Moving Inventory</header>
              <main>
                <h1>${title}</h1>
                ${content}
              </main>
            </body>
          </html>`,
      ),
    );
