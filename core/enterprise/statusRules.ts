import type { Member } from '../records/member';
import type { WorkOrder, WorkOrderStatus } from '../records/workOrder';

type Order = Pick<WorkOrder, 'status' | 'assigneeId'>;
type Mover = Pick<Member, 'userId' | 'role'>;

/** 403 is about who asks, 409 about the order's state. */
export interface MoveRefusal {
  status: 403 | 409;
  message: string;
}

const NEXT: Partial<Record<WorkOrderStatus, WorkOrderStatus>> = {
  open: 'accepted',
  accepted: 'in_progress',
  in_progress: 'completed',
};

export function isFinished(status: WorkOrderStatus): boolean {
  return NEXT[status] === undefined;
}

const spoken = (status: WorkOrderStatus): string => status.replace('_', ' ');

/**
 * Why this member may not move the order, or null if they may. Asking for the status that it
 * already has is allowed and changes nothing, so a move whose reply was lost can be sent again.
 */
export function moveRefusal(order: Order, to: WorkOrderStatus, mover: Mover): MoveRefusal | null {
  if (to === 'cancelled' && mover.role !== 'manager') {
    return { status: 403, message: 'Only a manager can cancel a work order' };
  }
  if (to !== 'cancelled' && order.assigneeId !== mover.userId) {
    return { status: 403, message: 'Only the assignee can accept, start or complete a work order' };
  }
  const isForward = to === 'cancelled' ? !isFinished(order.status) : NEXT[order.status] === to;
  if (isForward || to === order.status) return null;
  const message = `This work order is ${spoken(order.status)}, so it cannot become ${spoken(to)}`;
  return { status: 409, message };
}
