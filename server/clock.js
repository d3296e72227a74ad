/** `now` is the shop's time, which the demo can move. Sessions and codes age by `wallTime`. */
export const systemClock = { now: () => new Date(), wallTime: () => new Date() };
