export { orderReply as orderView } from './replies.js';
