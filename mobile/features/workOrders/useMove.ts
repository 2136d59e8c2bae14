import type { WorkOrder, WorkOrderStatus } from '@gaugelark/core/records/workOrder';
import type { UseMutationResult } from '@tanstack/react-query';
import { useWorkChange } from '@/features/campaigns/useWorkChange';
import { moveOrder } from '@/repositories/statusMoves';

export function useMove(order: WorkOrder): UseMutationResult<void, Error, WorkOrderStatus> {
  return useWorkChange((owner, status) => moveOrder(owner, order, status));
}
