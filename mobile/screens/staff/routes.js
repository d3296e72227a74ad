export default [
  { name: 'Staff', path: 'staff/:tab?' },
  { name: 'StaffOrder', path: 'staff/orders/:id' },
  { name: 'StaffReturn', path: 'staff/returns/:id' },
  { name: 'StaffTicket', path: 'staff/tickets/:id' },
  { name: 'StaffProduct', path: 'staff/products/:id' },
  { name: 'StaffShopper', path: 'staff/shoppers/:id' },
  { name: 'StaffReceipt', path: 'staff/shoppers/:id/points/:entryId' },
];
