import { useShop } from './session';

/**
 * The programme's terms in force, or undefined until the shop has first been read. Every figure of
 * the terms that the app shows comes from here.
 */
export const useTerms = () => useShop().data?.terms;
