export { WorkOrderScreen as default } from '@/features/workOrders/WorkOrderScreen';
