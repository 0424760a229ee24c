import { createApi } from '../../src/api/index.js';
import { describeServerError } from '../../src/domain/errors/index.js';
import { inLocale } from '../../src/domain/language/index.js';
import { listRejectedChanges } from '../../src/store/actions/unsentWork.js';
import { newOrder } from '../support/fieldWork.js';
import { openTestPhone } from '../support/testPhone.js';
import { call, serverWorld } from './http.js';

const world = serverWorld();
const inSpanish = work => inLocale('es-US', work);

const signInRequest = {
  email: 'nobody@example.com',
  redirectUri: 'movinginventory://signed-in',
  state: 'state',
  codeChallenge: 'c'.repeat(43),
};

test.each([
  ['es', 'en-US,en;q=0.9', 'es'],
  ['en', 'es-MX,es;q=0.9', 'en'],
  [undefined, 'fr-FR,es;q=0.8,en;q=0.5', 'es'],
  [undefined, '*', 'en'],
])(
  'an app in %s and a browser in %s get the sign-in page in %s',
  async (language, browser, shown) => {
    const { url } = await createApi(world.server).startSignIn({
      ...signInRequest,
      language,
    });
    const { text } = await call(world.server, `GET ${url}`, {
      headers: { 'accept-language': browser },
    });
    expect(text).toContain(`<html lang="${shown}">`);
    expect(text).toContain({ en: '>Password<', es: '>Contraseña<' }[shown]);
  },
);

test('a wrong password is answered in the app’s language, which the form keeps', async () => {
  const { text } = await call(world.server, 'POST /auth/sign-in', {
    form: { ...signInRequest, language: 'es', password: 'not the password' },
  });
  expect(text).toContain('El correo o la contraseña no son correctos.');
  expect(text).toContain('name="language" value="es"');
});

test('a spent invite is explained in the browser’s language', async () => {
  const { text } = await call(world.server, 'GET /invite/spent', {
    headers: { 'accept-language': 'es' },
  });
  expect(text).toContain('Este enlace ya se usó o venció.');
});

test('an error from the server reads in the language of the moment', async () => {
  const api = createApi({
    ...world.server,
    getToken: () => world.packer.user.token,
  });
  const error = await api.keys().catch(failure => failure);
  expect(error.message).toBe('Only an admin may do this');
  expect(inSpanish(() => error.message)).toBe(
    'Solo un administrador puede hacer esto',
  );
});

test('a rejected change keeps its problem through a restart, and reads in Spanish', async () => {
  const phone = await openTestPhone(world.server, world.packer.user);
  const shipmentId = await newOrder(phone.workspace);
  await phone.workspace.sync.run();
  await phone.workspace.save(shipmentId, () => [
    {
      type: 'shipments',
      id: shipmentId,
      fields: { assignedUserIds: [world.driver.user.id] },
    },
  ]);
  await phone.workspace.sync.run();
  await phone.restart();
  const [{ rejection }] = await listRejectedChanges(phone.workspace);
  expect(inSpanish(() => describeServerError(rejection))).toBe(
    'Solo un administrador asigna embarques',
  );
  await phone.discard();
});

test.each([
  [
    { problem: 'too_many_items', parameters: { most: 5 } },
    /ya tiene 5 artículos/,
  ],
  [
    { problem: 'invalid_field', parameters: { reason: 'Choose a room' } },
    /^Elija una habitación$/,
  ],
  [
    {
      problem: 'sitting_unsound',
      parameters: { reason: 'Odd' },
      message: 'Odd',
    },
    /no lo aceptó.*Odd/,
  ],
  [{ message: 'Sign in to continue' }, /^Inicie sesión/],
  [{ problem: 'of_a_later_release', message: 'As {said}' }, /^As \{said\}$/],
])('%j reads as %s', (rejection, words) => {
  expect(inSpanish(() => describeServerError(rejection))).toMatch(words);
});
