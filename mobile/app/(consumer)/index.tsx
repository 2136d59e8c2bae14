export { StartScreen as default } from '@/features/home/StartScreen';
