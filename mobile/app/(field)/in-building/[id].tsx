export { WalkSummaryScreen as default } from '@/features/inBuilding/WalkSummaryScreen';
