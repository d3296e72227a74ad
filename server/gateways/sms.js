import { codeMessage } from './code-message.js';
import { postTo } from './endpoint.js';

export const httpSms = (settings) => ({
  sendCode: ({ id, to, code, locale }) =>
    postTo('The SMS endpoint', settings, { id, to, text: codeMessage(code, locale).text }),
});
