import type { ReportReason, ReportTargetType } from '@/api/reports';

export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  visit: 'visit',
  photo: 'photo',
  comment: 'comment',
  profile: 'member',
  cafe: 'café',
};

export const REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> = {
  visit: ['spam', 'offensive', 'not_a_visit', 'other'],
  photo: ['spam', 'offensive', 'not_a_visit', 'other'],
  comment: ['spam', 'offensive', 'other'],
  profile: ['spam', 'offensive', 'other'],
  cafe: ['closed', 'duplicate', 'wrong', 'spam', 'offensive', 'other'],
};

export const REASON_TEXTS: Record<ReportReason, { label: string; description: string }> = {
  spam: { label: 'Spam', description: 'Advertising, scams or repeated posts' },
  offensive: { label: 'Offensive', description: 'Abuse, hate or explicit content' },
  not_a_visit: { label: 'Not a real visit', description: 'Made up, or not from this café' },
  closed: { label: 'Closed for good', description: 'It’s no longer there' },
  duplicate: { label: 'Duplicate', description: 'The same café is listed twice' },
  wrong: { label: 'Wrong details', description: 'Its name, address, hours or pin' },
  other: { label: 'Something else', description: 'Tell us below' },
};

export function isReportTargetType(value: string | undefined): value is ReportTargetType {
  return Object.keys(TARGET_NOUNS).some((targetType) => targetType === value);
}
