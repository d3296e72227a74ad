export { default as Staff } from './StaffScreen';
export { default as StaffOrder } from './orders/StaffOrderScreen';
export { default as StaffReturn } from './returns/StaffReturnScreen';
export { default as StaffTicket } from './support/StaffTicketScreen';
export { default as StaffProduct } from './catalogue/StaffProductScreen';
export { default as StaffShopper } from './shoppers/StaffShopperScreen';
export { default as StaffReceipt } from './shoppers/StaffReceiptScreen';
