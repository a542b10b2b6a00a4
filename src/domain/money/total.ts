/** An exact sum of minor units: a number while it is a safe integer, a bigint beyond. */
export type Total = number | bigint;

export type Rounding = 'down' | 'up' | 'nearest';

function normalizeTotal(value: bigint): Total {
  const asNumber = Number(value);
  return Number.isSafeInteger(asNumber) ? asNumber : value;
}

export function addTotals(first: Total, second: Total): Total {
  if (typeof first === 'number' && typeof second === 'number') {
    const sum = first + second;
    if (Number.isSafeInteger(sum)) return sum;
  }
  return normalizeTotal(BigInt(first) + BigInt(second));
}

export function subtractTotals(minuend: Total, subtrahend: Total): Total {
  return addTotals(minuend, -subtrahend);
}

export function getAbsoluteTotal(total: Total): Total {
  return total < 0 ? -total : total;
}

/** `factor` must be an integer. */
export function multiplyTotal(total: Total, factor: number): Total {
  return normalizeTotal(BigInt(total) * BigInt(factor));
}

/** `divisor` must be positive. Rounding applies to the magnitude, and a half rounds up. */
export function divideTotal(dividend: Total, divisor: Total, rounding: Rounding): Total {
  const denominator = BigInt(divisor);
  const bias = { down: 0n, up: denominator - 1n, nearest: denominator / 2n }[rounding];
  const magnitude = (BigInt(getAbsoluteTotal(dividend)) + bias) / denominator;
  return normalizeTotal(dividend < 0 ? -magnitude : magnitude);
}
