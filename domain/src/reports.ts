export const REPORT_REASONS = [
  'harassment',
  'inappropriate',
  'spam',
  'underAge',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
