import escapeHtml from 'escape-html';
import { getLocale } from '../../../src/domain/language/index.js';
import { findLanguage } from '../../../src/domain/language/locales.js';
import { sha256 } from '../../services/secrets.js';

class Markup extends String {}

const toMarkup = value => {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value instanceof Markup ? value : escapeHtml(value || '');
};

// Every value is escaped, unless it is markup itself.
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(toMarkup)));

// The app's sign-in screen, in CSS. The fonts come with the browser build.
const style = `
@font-face { font-family: Noto; font-display: swap;
  src: url(/fonts/NotoSans-Regular.ttf); }
@font-face { font-family: Noto; font-display: swap; font-weight: 700;
  src: url(/fonts/NotoSans-Bold.ttf); }
* { box-sizing: border-box; }
body { margin: 0; background: #f6f8fa; color: #111827;
  font: 15px/1.4 Noto, system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: grid; place-content: center; justify-items: center; gap: 8px;
  min-height: clamp(0px, 100vh - 420px, 340px); padding: 24px;
  border-radius: 0 0 32px 32px; background: #233e55; color: #fff;
  font-size: 24px; font-weight: 700; }
main { max-width: 420px; margin: 0 auto; padding: 24px; }
h1 { margin: 0 0 12px; font-size: 17px; }
p { margin: 8px 0; }
label { position: relative; display: block; height: 0; margin-top: 8px;
  top: 7px; left: 13px; width: fit-content; color: #545c69; font-size: 13px; }
input { display: block; width: 100%; min-height: 56px; padding: 24px 12px 6px;
  font: inherit; font-size: 16px; border: 1px solid #7b8d9d; border-radius: 10px;
  background: #fff; color: inherit; }
input[aria-invalid] { border-color: #b42318; }
:focus-visible { outline: 2px solid #233e55; outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
button { width: 100%; min-height: 56px; margin: 8px 0; font: inherit;
  font-size: 17px; font-weight: 700; border: 0; border-radius: 28px;
  background: #233e55; color: #fff; cursor: pointer; }
button:active { opacity: 0.6; }
a { display: inline-block; padding: 12px 0; color: #233e55; font-weight: 700; }
ul { margin: 16px 0; padding: 0; list-style: none; }
li { display: grid; margin: 12px 0; padding: 0 12px 12px; border-radius: 12px;
  background: #fff; box-shadow: 0 1px 3px rgba(17, 24, 39, 0.14); }
li a { padding: 14px 0 13px; }
body:has(ul) header { min-height: 0; }
.hint { color: #545c69; font-size: 13px; }
.error { color: #b42318; font-weight: 700; }
`;

const styleElement = new Markup(`<style>${style}</style>`);

const policy = [
  "default-src 'none'",
  "font-src 'self'",
  `style-src 'sha256-${sha256(style, 'base64')}'`,
  // Browsers hold the redirect after a form to this rule too.
  "form-action 'self' movinginventory:",
  "frame-ancestors 'none'",
].join('; ');

const van = html`<svg
  width="56"
  height="56"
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

export const sendPage = (
  reply,
  title,
  content,
  language = findLanguage(getLocale()),
) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(
      String(
        html`<!doctype html>
          <html lang="${language}">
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
