export const files = require.context('.', true, /\.json$/);
