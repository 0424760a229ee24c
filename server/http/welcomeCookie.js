import { parse, serialize } from 'cookie';
import { lifetimes } from '../services/tokens.js';

// Marks the browser in which a password was just chosen, so that the sign-in
// page need not ask for it. Only that page is sent it.
const NAME = 'welcome';

export const setWelcomeCookie = (request, reply, token) =>
  reply.header(
    'set-cookie',
    serialize(NAME, token, {
      path: '/auth/sign-in',
      httpOnly: true,
      sameSite: 'lax',
      secure: request.protocol === 'https',
      maxAge: lifetimes.welcome / 1000,
    }),
  );

export const readWelcomeCookie = request =>
  parse(request.headers.cookie ?? '')[NAME] ?? '';
