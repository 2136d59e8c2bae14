export { NewWorkOrderScreen as default } from '@/features/workOrders/NewWorkOrderScreen';
