import { usePaged, useWrite } from './hooks';

export const useWallet = () => usePaged('/wallet');

export const useConvert = () => useWrite((data) => ({ url: '/wallet/convert', data }));

export const useWithdrawals = () => usePaged('/withdrawals');

export const useWithdraw = () => useWrite((data) => ({ url: '/withdrawals', data }));
