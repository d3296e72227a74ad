export { default as Tickets } from './TicketsScreen';
export { default as NewTicket } from './NewTicketScreen';
export { default as Ticket } from './TicketScreen';
export { default as Seller } from './seller/SellerScreen';
export { default as Page } from './pages/PageScreen';
