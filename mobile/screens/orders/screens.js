export { default as Orders } from './OrdersScreen';
export { default as Order } from './order/OrderScreen';
export { default as Return } from './ReturnScreen';
export { default as Review } from './ReviewScreen';
export { default as ReviewsDue } from './ReviewsDueScreen';
export { default as Invoice } from './invoice/InvoiceScreen';
