export const files = require.context('.', false, /\.json$/);
