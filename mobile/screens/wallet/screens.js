export { default as Wallet } from './WalletScreen';
export { default as Withdraw } from './WithdrawScreen';
