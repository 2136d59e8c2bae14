import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { emailSchema, type Member } from '@gaugelark/core/records/member';
import { nameSchema } from '@gaugelark/core/records/typedFields';
import type { z } from 'zod';
import { describeProblem } from '../api/refusal';
import { CommandError, explained } from '../commandError';
import { locateDatabase } from '../database/location';
import { openDatabase } from '../database/open';
import type { Database } from '../database/tables';
import { prepareDataFolder } from '../dataFolder';
import { enrol } from './members';

export interface OrganisationFlags {
  name: string;
  manager: string;
  data: string;
}

/** Gives the first manager. */
export function createOrganisation(db: Database, name: string, email: string): Promise<Member> {
  return db.transaction().execute(async (transaction) => {
    const id = randomUUID();
    await transaction.insertInto('organisations').values({ id, name }).execute();
    return enrol(transaction, id, { email, role: 'manager' });
  });
}

function parseFlag(flag: string, schema: z.ZodType<string>, text: string): string {
  const { data, error } = schema.safeParse(text);
  if (error) throw new CommandError(`${flag} ${describeProblem(error)}`);
  return data;
}

export async function runCreateOrganisation(flags: OrganisationFlags): Promise<void> {
  const name = parseFlag('--name', nameSchema, flags.name);
  const email = parseFlag('--manager', emailSchema, flags.manager);
  if (flags.data.trim() === '') throw new CommandError('--data must be a folder');
  const location = locateDatabase(flags.data, process.env);
  if ('sqliteFile' in location) await prepareDataFolder(resolve(flags.data));
  const db = await openDatabase(location);
  await explained('Cannot create the organisation', () =>
    createOrganisation(db, name, email),
  ).finally(() => db.destroy());
  const place = 'sqliteFile' in location ? location.sqliteFile : 'the database at DATABASE_URL';
  console.log(`Created ${name} in ${place}.\n${email} can now sign in as its manager.`);
}
