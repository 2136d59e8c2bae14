import { clear, createStore, del, get, set } from 'idb-keyval';
import type * as Phone from './planFiles';

// A database of its own, since every value among the records is small and versioned.
const database = createStore('gaugelark-floor-plans', 'images');

export const writePlanFile: typeof Phone.writePlanFile = (name, jpegBase64) =>
  set(name, jpegBase64, database);

export const readPlanFile: typeof Phone.readPlanFile = async (name) =>
  (await get<string>(name, database)) ?? null;

export const planFileUri: typeof Phone.planFileUri = async (name) => {
  const jpegBase64 = await readPlanFile(name);
  return jpegBase64 && `data:image/jpeg;base64,${jpegBase64}`;
};

export const removePlanFile: typeof Phone.removePlanFile = (name) => del(name, database);

export const removePlanFiles: typeof Phone.removePlanFiles = () => clear(database);
