import Big from 'big.js';

/** Rounds the decimal representation of `value`, so 1.005 rounds to 1.01. Never returns -0. */
export function roundHalfUp(value: number | Big, decimalCount: number): number {
  return new Big(value).round(decimalCount, Big.roundHalfUp).toNumber() + 0;
}
