import { z } from 'zod';
import { GENDERS, LOCALES, SIGN_IN_CODE_LENGTH } from '../choices.js';
import { compact } from '../typed.js';
import { day, email, oneOf, optional, phone, text, typed } from './fields.js';

const code = typed((input) => {
  const value = compact(input);
  const valid = /^\d+$/.test(value) && value.length === SIGN_IN_CODE_LENGTH;
  return valid ? { value } : { problem: 'code_invalid' };
});

const referralCode = typed((input) => ({ value: compact(input).replaceAll('\0', '') }));

const newcomer = { referralCode: optional(referralCode), locale: oneOf(LOCALES).optional() };

export const codeRequestForm = z.object({ phone, locale: newcomer.locale });
export const phoneProofForm = z.object({ phone, code });
export const emailProofForm = z.object({ email, code });
export const phoneSignInForm = phoneProofForm.extend(newcomer);
export const emailSignInForm = z.object({ email, code: optional(code), ...newcomer });
export const phoneMoveForm = z.object({ phone, reason: text(200) });
export const referralForm = z.object({ referralCode });

export const profileForm = z.object({
  name: optional(text(80)),
  email: optional(email),
  birthday: optional(day),
  gender: optional(oneOf(GENDERS)),
  locale: newcomer.locale,
});
