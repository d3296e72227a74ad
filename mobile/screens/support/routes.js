export default [
  { name: 'Tickets', path: 'support' },
  { name: 'NewTicket', path: 'support/new' },
  { name: 'Ticket', path: 'support/tickets/:id' },
  { name: 'Seller', path: 'sell' },
  { name: 'Page', path: 'pages/:slug', guest: true },
];
