import { Redirect, useLocalSearchParams } from 'expo-router';

import { ReportForm } from '@/components/reports/ReportForm';
import { isReportTargetType } from '@/reports/reasons';

export default function ReportScreen() {
  const { targetType, targetId } = useLocalSearchParams<{
    targetType?: string;
    targetId?: string;
  }>();
  if (!isReportTargetType(targetType) || !targetId) return <Redirect href="/" />;
  return <ReportForm targetType={targetType} targetId={targetId} />;
}
