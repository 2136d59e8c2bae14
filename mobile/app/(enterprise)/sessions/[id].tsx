export { SessionScreen as default } from '@/features/review/SessionScreen';
