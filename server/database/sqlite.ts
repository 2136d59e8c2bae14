import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SqliteDialect, type Dialect } from 'kysely';

const LOCK_WAIT_MS = 10_000;
const RETRY_MS = 50;

/** Of two processes that switch a new file to WAL at once, SQLite fails one without waiting. */
async function switchToWal(file: Sqlite.Database): Promise<void> {
  for (let waitedMs = 0; ; waitedMs += RETRY_MS) {
    try {
      return void file.pragma('journal_mode = WAL');
    } catch (error) {
      if ((error as { code?: string }).code !== 'SQLITE_BUSY' || waitedMs > LOCK_WAIT_MS)
        throw error;
      await setTimeout(RETRY_MS);
    }
  }
}

export const BEGIN_ALONE = 'begin immediate';

export async function connect(path: string): Promise<Dialect> {
  // SQLite would let everyone read it. Its journals take the same mode.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  const file = new Sqlite(path, { timeout: LOCK_WAIT_MS });
  await switchToWal(file);
  // With WAL's usual NORMAL, a power cut can lose what was acknowledged.
  file.pragma('synchronous = FULL');
  file.pragma('secure_delete = FAST');
  // Random ids make every batch touch much of the index. These keep those pages in memory, and
  // copy each back from the log once for many batches.
  file.pragma('cache_size = -65536');
  file.pragma('temp_store = MEMORY');
  file.pragma('wal_autocheckpoint = 16000');
  return new SqliteDialect({ database: file });
}
