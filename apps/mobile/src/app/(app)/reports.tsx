import { useReportGroups } from '@/api/reports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { ReportCard } from '@/components/reports/ReportCard';
import {
  BackHeader,
  EmptyState,
  LoadingState,
  PagedList,
  Screen,
  SkeletonBlock,
  Toolbar,
} from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { useTheme } from '@/theme';

export default function ReportsScreen() {
  const { radius } = useTheme();
  const now = useNow();
  const query = useReportGroups();
  return (
    <Screen>
      <BackHeader title="Reports" />
      <Toolbar>
        <ConnectionNotice activity="Moderating" error={null} />
      </Toolbar>
      <PagedList
        query={query}
        renderRow={(group) => <ReportCard group={group} now={now} />}
        separator="gap"
        skeleton={
          <LoadingState>
            <SkeletonBlock height={260} radius={radius.card} />
            <SkeletonBlock height={220} radius={radius.card} />
          </LoadingState>
        }
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="No open reports"
            message="What members report shows up here, oldest first."
            action={{
              label: 'Check again',
              isLoading: query.isFetching,
              onPress: () => void query.refetch(),
            }}
          />
        }
        errorTitle="The reports didn’t load"
      />
    </Screen>
  );
}
