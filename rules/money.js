import BaseDecimal from 'decimal.js';

// Wide enough that no product of amounts and multipliers is rounded before its one division.
export const Decimal = BaseDecimal.clone({ precision: 60, rounding: BaseDecimal.ROUND_HALF_UP });

/** An amount as it is stored and sent: a string, rounded half-up to 2 places. */
export const aed = (amount) => new Decimal(amount).toDecimalPlaces(2).toFixed(2);

export const sum = (amounts) => amounts.reduce((total, next) => total.plus(next), new Decimal(0));

export const isPositive = (amount) => new Decimal(amount).gt(0);

export const lineValue = ({ unitPrice, qty }) => new Decimal(unitPrice).times(qty);
