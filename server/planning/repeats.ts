import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../api/refusal';
import type { Database, Tables } from '../database/tables';
import { charge, rowBytes, type Payer } from '../organisations/storageLimit';

/** False if the row's id is taken. */
export async function insertOnce<Table extends 'campaigns' | 'workOrders'>(
  turn: Database,
  payer: Payer,
  table: Table,
  row: Tables[Table],
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await turn
    .insertInto<'campaigns' | 'workOrders'>(table)
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) return false;
  await charge(turn, payer, rowBytes(JSON.stringify(row)));
  return true;
}

/** Gives what the id names, if it is what was sent. Otherwise a change would be lost unseen. */
export function requireSame<Held>(
  thing: string,
  held: Held | undefined,
  sent: Partial<Held>,
): Held {
  if (held && isDeepStrictEqual({ ...held, ...sent }, held)) return held;
  const advice = 'Go back to find it in the list';
  throw new Refusal(409, `This ${thing} was already created, with other details. ${advice}`);
}
