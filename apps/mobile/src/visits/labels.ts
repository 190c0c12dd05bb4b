import type { Visibility } from '@/api/types';
import type { IconName } from '@/components/ui';

export const SCORES = [1, 2, 3, 4, 5];

const SCORE_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Outstanding'];

export function describeScore(score: number | null): string {
  return SCORE_LABELS[(score ?? 0) - 1] ?? 'Not rated';
}

interface VisibilityOption {
  value: Visibility;
  label: string;
  icon: IconName;
  description: string;
}

export const VISIBILITY_OPTIONS: Record<Visibility, VisibilityOption> = {
  public: {
    value: 'public',
    label: 'Public',
    icon: 'earth',
    description: 'Everyone on Cupstamp can see this visit.',
  },
  followers: {
    value: 'followers',
    label: 'Followers',
    icon: 'account-multiple-outline',
    description: 'Only you and your followers can see this visit.',
  },
  private: {
    value: 'private',
    label: 'Private',
    icon: 'lock-outline',
    description: 'Only you can see this visit.',
  },
};

export const HIDDEN_VISIT_DESCRIPTION = 'Hidden by a moderator. Only you can see this visit.';
