import type { CafeStats } from '@/api/cafes';

export type CafeScores = { [Field in keyof CafeStats]: number };

/** The server withholds the scores until a café has three visitors. */
export function hasScores(stats: CafeStats): stats is CafeScores {
  return stats.goBackPct !== null;
}
