import Big from 'big.js';

/** Scales decimal weights by one power of ten so that all are integers. */
function toIntegerWeights(weights: readonly (number | string)[]): bigint[] {
  if (weights.every((weight) => Number.isInteger(weight))) return weights.map((weight) => BigInt(weight));
  const parts = weights.map((weight) => new Big(weight).toFixed().split('.'));
  const scale = Math.max(...parts.map(([, fraction = '']) => fraction.length));
  return parts.map(([integer = '', fraction = '']) => BigInt(integer + fraction.padEnd(scale, '0')));
}

/**
 * Splits `total` minor units in proportion to `weights`. Each share is rounded down, then the remainder goes, one
 * unit each, to the first non-zero weights. A negative `total` mirrors the positive one.
 */
export function allocate(total: number, weights: readonly (number | string)[]): number[] {
  const integerWeights = toIntegerWeights(weights);
  const weightSum = integerWeights.reduce((sum, weight) => sum + weight, 0n);
  if (weightSum === 0n || integerWeights.some((weight) => weight < 0n)) {
    throw new RangeError(`weights must be non-negative with a positive sum, received [${weights.join(', ')}]`);
  }

  const magnitude = BigInt(Math.abs(total));
  const shares = integerWeights.map((weight) => Number((magnitude * weight) / weightSum));
  let remainder = shares.reduce((rest, share) => rest - share, Math.abs(total));

  return shares.map((share, index) => {
    const extraUnit = remainder > 0 && integerWeights[index] !== 0n ? 1 : 0;
    remainder -= extraUnit;
    // Subtracting from 0 avoids the -0 that negation gives.
    return total < 0 ? 0 - (share + extraUnit) : share + extraUnit;
  });
}
