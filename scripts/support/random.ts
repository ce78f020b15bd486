/** A repeatable stream of numbers from 0 up to 1 (the Park–Miller generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) * 1_103_515_245) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
