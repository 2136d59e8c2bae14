export { SavedRunsScreen as default } from '@/features/ipTools/SavedRunsScreen';
