export { SavedRunScreen as default } from '@/features/ipTools/SavedRunScreen';
