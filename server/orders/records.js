export { anonymiseOrders, readOrder } from './store.js';
