import type { Database, Tables } from '../database/tables';

export async function writeRecords(db: Database, rows: Tables['records'][]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'kind', 'id']).doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision'),
        parentId: ref('excluded.parentId'),
        atMs: ref('excluded.atMs'),
        json: ref('excluded.json'),
      })),
    )
    .execute();
}

export async function writeFacts(db: Database, rows: Tables['feedbackFacts'][]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('feedbackFacts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'id']).doUpdateSet(({ ref }) => ({
        category: ref('excluded.category'),
        automatic: ref('excluded.automatic'),
        carrierJson: ref('excluded.carrierJson'),
        area: ref('excluded.area'),
      })),
    )
    .execute();
}
