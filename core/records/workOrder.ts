import { z } from 'zod';
import { draftIdSchema, idSchema } from './fields';
import { daySchema, nameSchema } from './typedFields';

export const WORK_ORDER_TYPES = ['inbuilding', 'drive'] as const;

export const workOrderStatusSchema = z.enum([
  'open',
  'accepted',
  'in_progress',
  'completed',
  'cancelled',
]);
export type WorkOrderStatus = z.infer<typeof workOrderStatusSchema>;

export const workOrderSchema = z.object({
  id: idSchema,
  campaignId: idSchema,
  title: nameSchema,
  siteName: nameSchema,
  type: z.enum(WORK_ORDER_TYPES),
  assigneeId: idSchema.nullable(),
  assigneeEmail: z.string().nullable(),
  status: workOrderStatusSchema,
  /** The API path of the newest floor plan uploaded for this order. */
  floorPlanUri: z.string().nullable(),
  dueDate: daySchema,
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrderDraftSchema = workOrderSchema
  .pick({
    campaignId: true,
    title: true,
    siteName: true,
    type: true,
    assigneeId: true,
    dueDate: true,
  })
  .extend({ id: draftIdSchema });
export type WorkOrderDraft = z.infer<typeof workOrderDraftSchema>;
