export { RfScreen as default } from '@/features/rf/RfScreen';
