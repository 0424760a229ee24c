export default {
  signed_out: { code: 'unauthorized', message: 'Sign in to continue' },
  sign_in_expired: {
    code: 'unauthorized',
    message: 'That sign-in has expired. Sign in again.',
  },
  only_removed_user: {
    code: 'forbidden',
    message: 'Only a removed user hands work in',
  },
  redirect_not_allowed: {
    code: 'invalid',
    message: 'Only {appLink} or this server’s own address is allowed',
    field: 'redirectUri',
  },
  email_taken: {
    code: 'conflict',
    message: 'That e-mail already has an account',
  },
  last_admin: { code: 'conflict', message: 'Make someone else an admin first' },
  load_changed: {
    code: 'conflict',
    message:
      'Load {loadNumber} has just changed. Check its route and date, then link it again.',
  },
  key_invalid: {
    code: 'unauthorized',
    message: 'Send a valid organization key',
  },
  too_many_attempts: {
    code: 'throttled',
    message: 'Too many attempts. Try again in {minutes} minutes.',
  },
  wrong_password: {
    code: 'unauthorized',
    message: 'The e-mail or the password is wrong.',
  },
  invite_spent: {
    code: 'not_found',
    message:
      'This link has been used or has expired. If you have a password, sign in. If not, ask your carrier for a new one.',
  },
  no_org: { message: 'Ask your carrier for access' },
  only_admin: { code: 'forbidden', message: 'Only an admin may do this' },
};
