export { default as Rewards } from './RewardsScreen';
export { default as Tiers } from './TiersScreen';
export { default as Clearing } from './ClearingScreen';
export { default as Referral } from './ReferralScreen';
export { default as Ledger } from './LedgerScreen';
export { default as Receipt } from './ReceiptScreen';
export { default as Overlay } from './news/NewsOverlay';
