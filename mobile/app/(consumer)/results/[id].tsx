export { ResultScreen as default } from '@/features/results/ResultScreen';
