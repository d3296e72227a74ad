import { addressRoutes } from './accounts/address-routes.js';
import { profileRoutes, signInRoutes } from './accounts/routes.js';
import { csvRoutes } from './catalogue/csv/routes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { staffCategoryRoutes, staffProductRoutes } from './catalogue/staff-routes.js';
import { mediaRoutes } from './media/routes.js';
import { healthRoutes } from './http/health.js';
import { inboxRoutes } from './membership/inbox-routes.js';
import { checkoutRoutes } from './orders/checkout-routes.js';
import { reviewRoutes } from './orders/reviews/routes.js';
import { orderRoutes } from './orders/routes.js';
import { staffReturnRoutes } from './orders/staff-return-routes.js';
import { staffOrderRoutes } from './orders/staff-routes.js';
import { membershipRoutes } from './membership/routes.js';
import { reportRoutes } from './reports/routes.js';
import { staffShopperRoutes } from './reports/staff-routes.js';
import { pageRoutes } from './pages/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { staffCardRoutes } from './payments/staff-routes.js';
import { rewardRoutes } from './rewards/routes.js';
import {
  staffCampaignRoutes,
  staffGrantRoutes,
  staffWithdrawalRoutes,
} from './rewards/staff-routes.js';
import { sellerRoutes, staffSellerRoutes } from './sellers/routes.js';
import { shopRoutes } from './settings/routes.js';
import { consoleRoutes } from './console/routes.js';
import { staffTicketRoutes, ticketRoutes } from './support/routes.js';
import { walletRoutes } from './wallet/routes.js';

export const routes = [
  healthRoutes,
  shopRoutes,
  pageRoutes,
  signInRoutes,
  profileRoutes,
  addressRoutes,
  catalogueRoutes,
  mediaRoutes,
  checkoutRoutes,
  paymentRoutes,
  orderRoutes,
  reviewRoutes,
  membershipRoutes,
  rewardRoutes,
  walletRoutes,
  inboxRoutes,
  staffCategoryRoutes,
  staffProductRoutes,
  csvRoutes,
  ticketRoutes,
  staffTicketRoutes,
  sellerRoutes,
  staffSellerRoutes,
  staffOrderRoutes,
  staffReturnRoutes,
  staffCardRoutes,
  staffWithdrawalRoutes,
  staffCampaignRoutes,
  staffShopperRoutes,
  reportRoutes,
  staffGrantRoutes,
  consoleRoutes,
];
