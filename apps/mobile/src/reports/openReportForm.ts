import { router } from 'expo-router';

import type { ReportTargetType } from '@/api/reports';

export function openReportForm(targetType: ReportTargetType, targetId: string): void {
  router.push({ pathname: '/report', params: { targetType, targetId } });
}
