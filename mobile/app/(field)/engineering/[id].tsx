export { SavedRecordingScreen as default } from '@/features/engineering/SavedRecordingScreen';
