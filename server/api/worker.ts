import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../database/open';
import { DEFAULT_MEMBER_MEGABYTES } from '../organisations/storageLimit';
import { createCourier } from '../signIn/courier';
import { findCaller } from '../signIn/tokens';
import { answer } from './answer';
import type { ApiSettings, JobOrder, JobReport, Jobs } from './messages';

async function start(settings: ApiSettings): Promise<Jobs> {
  const { database, delivery, memberMegabytes = DEFAULT_MEMBER_MEGABYTES } = settings;
  const db = await openDatabase(database);
  const services = { db, courier: delivery && createCourier(delivery), memberMegabytes };
  return {
    ready: async () => {},
    authenticate: (authorization) => findCaller(db, authorization),
    answer: (call) => answer(services, call),
    close: () => db.destroy(),
  };
}

const started = start(workerData);
// Each job reports the failure.
started.catch(() => {});

async function run({ id, job, args }: JobOrder): Promise<JobReport> {
  try {
    return { id, value: await Reflect.apply((await started)[job], null, args) };
  } catch (cause) {
    // Only a plain Error crosses threads whole, and a driver's details may quote a record.
    const { message, stack } = cause as Error;
    return { id, error: Object.assign(new Error(message), { stack }) };
  }
}

parentPort?.on('message', async (order: JobOrder) => parentPort?.postMessage(await run(order)));
