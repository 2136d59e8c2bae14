import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

/** The number is arbitrary, and the same in every process. */
export const BEGIN_ALONE = 'begin; select pg_advisory_xact_lock(471147)';

export async function connect(connectionString: string): Promise<Dialect> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A process that loses power must not hold its organisation's lock for long.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A broken connection fails its query and is replaced. Unheard, its event would end the thread.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
