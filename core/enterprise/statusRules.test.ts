import { expect, it } from 'vitest';
import { workOrderStatusSchema } from '../records/workOrder';
import { moveRefusal } from './statusRules';

const assignee = { userId: 'a', role: 'engineer' } as const;
const colleague = { userId: 'b', role: 'engineer' } as const;
const manager = { userId: 'm', role: 'manager' } as const;

type Move = Parameters<typeof moveRefusal>;
const availableMoves = (order: Move[0], mover: Move[2]) =>
  workOrderStatusSchema.options.filter(
    (to) => to !== order.status && !moveRefusal(order, to, mover),
  );

it.each([
  ['open', ['accepted'], ['cancelled']],
  ['accepted', ['in_progress'], ['cancelled']],
  ['in_progress', ['completed'], ['cancelled']],
  ['completed', [], []],
  ['cancelled', [], []],
] as const)('from %s, the assignee may move to %j and a manager to %j', (status, own, managers) => {
  const order = { status, assigneeId: 'a' };
  expect(availableMoves(order, assignee)).toEqual(own);
  expect(availableMoves(order, manager)).toEqual(managers);
  expect(availableMoves(order, colleague)).toEqual([]);
  expect(availableMoves(order, { ...manager, userId: 'a' })).toEqual([...own, ...managers]);
});

it('allows a repeat only to whoever could have made the move', () => {
  const order = { status: 'in_progress', assigneeId: 'a' } as const;
  expect(moveRefusal(order, 'in_progress', assignee)).toBeNull();
  expect(moveRefusal(order, 'in_progress', colleague)?.status).toBe(403);
  expect(moveRefusal(order, 'accepted', assignee)).toEqual({
    status: 409,
    message: 'This work order is in progress, so it cannot become accepted',
  });
});
