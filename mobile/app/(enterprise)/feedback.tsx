export { FeedbackSummaryScreen as default } from '@/features/feedback/FeedbackSummaryScreen';
