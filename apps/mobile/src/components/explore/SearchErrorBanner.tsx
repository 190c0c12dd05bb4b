import type { Place } from '@/api/places';
import type { PagedQuery } from '@/api/queries';
import { Banner } from '@/components/ui';

export function SearchErrorBanner({ query }: { query: PagedQuery<Place> }) {
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message="The search failed, so cafés may be missing."
      actionLabel="Retry"
      onPress={() => void query.refetch()}
    />
  );
}
