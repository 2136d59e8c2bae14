export { IpToolsScreen as default } from '@/features/ipTools/IpToolsScreen';
