export { DaySummaryScreen as default } from '@/src/features/day-summary/day-summary-screen';
