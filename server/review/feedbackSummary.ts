import { MAX_SUMMARY_AREAS } from '@gaugelark/core/api/review';
import { centreOf } from '@gaugelark/core/enterprise/areaGrid';
import { sum } from '@gaugelark/core/statistics';
import { sql } from 'kysely';
import type { Handler } from '../api/handler';
import { inTurn } from '../database/inTurn';

/** PostgreSQL's own type for a count arrives as text. */
const COUNT = sql<number>`cast(count(*) as integer)`.as('count');

function total(rows: { count: number }[]): number {
  return sum(rows.map(({ count }) => count));
}

/** It takes a turn so that no sync lands between its counts, which must add up. */
export const feedbackSummary: Handler<'feedbackSummary'> = ({ db, caller }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const facts = turn.selectFrom('feedbackFacts').where('orgId', '=', caller.orgId).select(COUNT);
    const kind = ['category', 'automatic', 'carrierJson'] as const;
    const kinds = await facts.select(kind).groupBy(kind).execute();
    const withoutLocation = total(await facts.where('area', 'is', null).execute());
    const areas = await facts
      .select('area')
      .where('area', 'is not', null)
      .$narrowType<{ area: number }>()
      .groupBy('area')
      .orderBy('count', 'desc')
      .orderBy('area')
      .limit(MAX_SUMMARY_AREAS)
      .execute();

    const byCategory = { no_signal: 0, slow_data: 0, dropped_call: 0, other: 0 };
    const carriers = new Map<string, number>();
    for (const { category, carrierJson, count } of kinds) {
      byCategory[category] += count;
      carriers.set(carrierJson, (carriers.get(carrierJson) ?? 0) + count);
    }
    return {
      total: total(kinds),
      automatic: total(kinds.filter(({ automatic }) => automatic)),
      byCategory,
      byCarrier: [...carriers]
        .sort(([a, countA], [b, countB]) => countB - countA || (a < b ? -1 : 1))
        .map(([json, count]) => ({ carrier: JSON.parse(json), count })),
      areas: areas.map(({ area, count }) => ({ ...centreOf(area), count })),
      inOtherAreas: total(kinds) - withoutLocation - total(areas),
      withoutLocation,
    };
  });
