import { Icon } from '@/components/ui';

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return isFilled ? (
    <Icon name="star" size={size} color="accent" />
  ) : (
    <Icon name="star-outline" size={size} color="textTertiary" />
  );
}
