export { EngineeringScreen as default } from '@/features/engineering/EngineeringScreen';
