export { inboxRoutes as notificationRoutes } from '../membership/inbox-routes.js';
