import i18next from 'i18next';

/** Words an API error, a field's {code, limit}, or the bare code of a rule. */
export function errorText(problem) {
  const { code, limit, values } = typeof problem === 'string' ? { code: problem } : problem;
  const key = i18next.exists(`errors.${code}`) ? `errors.${code}` : 'errors.unknown';
  return i18next.t(key, { replace: { limit, ...values } });
}
