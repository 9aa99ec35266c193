export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickElement<Element>(elements: readonly Element[]): Element;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that a positive `seed` always gives the same diary. */
export function createRandom(seed: number): Random {
  let state = seed;
  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
    pickElement: (elements) => elements[Math.floor(nextFraction() * elements.length)]!,
  };
}
