import { activateLanguage, t } from '@/services/i18n';
import { applyCodeEdit, extractCode } from '@/utils/auth/codes';

test.each([
  'k7m2qx',
  ' K7M-2QX\n',
  'K7M 2QX',
  'K٧M۲QX',
  '\u2068K7M2QX\u2069',
  'the code is k7m2qx thanks',
])('the invite code in %j is extracted', (text) =>
  expect(extractCode(text, 'invite')).toBe('K7M2QX'),
);

test.each(['٠٤٢٩١٧', '042 917', 'Enter this code:\n\n042917\n\nIt works once, for 15 minutes.'])(
  'the reset code in %j is extracted',
  (text) => expect(extractCode(text, 'reset')).toBe('042917'),
);

test.each(['en', 'ar'] as const)('the shared message in %s yields its code', async (language) => {
  await activateLanguage(language);
  const message = t('team.invite.shareMessage', { store: 'BURGER Street', code: 'KDMWQX' });

  expect(extractCode(message, 'invite')).toBe('KDMWQX');
});

test.each([
  ['typing appends', 'K7', 'K7m', 'K7M'],
  ['backspace deletes', 'K7M', 'K7', 'K7'],
  ['a seventh character is ignored', 'K7M2QX', 'K7M2QXA', 'K7M2QX'],
  ['a pasted code replaces a partial one', 'AB', 'ABK7M2QX', 'K7M2QX'],
  ['pasted text without a code is ignored', 'AB', 'AB see you at the market', 'AB'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(applyCodeEdit(previousCode, text, 'invite')).toBe(expectedCode);
});
