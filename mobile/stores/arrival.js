import { savedStore } from './saved';

/** The code of a friend's link, until it is used, and whether a guest chose to look around. */
export const useArrival = savedStore('arrival', { referralCode: '', isBrowsing: false });

export const forgetArrival = () => useArrival.setState(useArrival.getInitialState());
