// Each text fits one SMS: 160 characters in English, 70 in Arabic.
const MESSAGES = {
  en: (code) => ({
    subject: 'Your Cashback code',
    text: `${code} is your Cashback code. Never share it with anyone.`,
  }),
  ar: (code) => ({
    subject: 'رمز التحقق من كاش باك',
    text: `رمز التحقق من كاش باك: ${code}. لا تشاركه مع أي شخص.`,
  }),
};

export const codeMessage = (code, locale) => MESSAGES[locale](code);
