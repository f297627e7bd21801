// Seeded chance, so that every run of the virtual phone is the same.

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Each call gives the seed's next number from 0 up to 1. */
export function seeded(seed: string | number): () => number {
  let state = 1;
  const next = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  for (const character of String(seed)) {
    state += character.charCodeAt(0);
    next();
    next();
  }
  return next;
}

export function pick<Item>(items: readonly Item[], chance: number): Item {
  const item = items[Math.floor(chance * items.length)];
  if (item === undefined) throw new Error('There is nothing to pick from.');
  return item;
}
