export { DriveSummaryScreen as default } from '@/features/drive/DriveSummaryScreen';
