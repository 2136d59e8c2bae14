export { SpeedTestScreen as default } from '@/features/speedTest/SpeedTestScreen';
