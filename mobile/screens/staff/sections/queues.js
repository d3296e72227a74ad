import { Cards } from '../orders/Cards';
import { Orders } from '../orders/Orders';
import { Returns } from '../returns/Returns';
import { Reviews } from '../reviews/Reviews';
import { Withdrawals } from '../shoppers/Withdrawals';
import { Applications } from '../support/Applications';
import { Tickets } from '../support/Tickets';

export default [
  { name: 'orders', icon: 'receipt-outline', Content: Orders },
  { name: 'returns', icon: 'arrow-undo-outline', Content: Returns },
  { name: 'withdrawals', icon: 'cash-outline', Content: Withdrawals },
  { name: 'tickets', icon: 'chatbubbles-outline', Content: Tickets },
  { name: 'reviews', icon: 'star-outline', Content: Reviews },
  { name: 'applications', icon: 'storefront-outline', Content: Applications },
  { name: 'cards', icon: 'card-outline', Content: Cards },
];
