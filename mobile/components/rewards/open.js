import { openScreen } from '../../navigation/open';

export const openReceipt = ({ id }) => openScreen('Receipt', { id });
