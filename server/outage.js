/** A gateway or the database failed. The message is our own words, so it is safe to log and show. */
export class Outage extends Error {}
