export { SessionsScreen as default } from '@/features/review/SessionsScreen';
