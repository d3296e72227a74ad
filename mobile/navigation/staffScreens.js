import './zodSetup';

export const files = require.context('../screens/staff', true, /Screen\.js$/);
