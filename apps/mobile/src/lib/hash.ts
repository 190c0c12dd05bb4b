const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the unsigned 32-bit FNV-1a hash of `text`. Changing it changes every stamp's design. */
export function hashString(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Returns the same element of `options` for the same `seed`. */
export function pickByHash<Option>(seed: string, options: readonly [Option, ...Option[]]): Option {
  // The lowest bits of FNV-1a are correlated between seeds that share a suffix.
  return options[(hashString(seed) >>> 8) % options.length] ?? options[0];
}
