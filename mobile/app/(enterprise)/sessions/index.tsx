export { ReviewListScreen as default } from '@/features/review/ReviewListScreen';
