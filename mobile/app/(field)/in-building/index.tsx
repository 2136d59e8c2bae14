export { InBuildingScreen as default } from '@/features/inBuilding/InBuildingScreen';
