import {
  planFileUri,
  readPlanFile,
  removePlanFile,
  removePlanFiles,
  writePlanFile,
} from '@/services/planFiles';

// A plan has no owner of its own: it is found only through a session that the user may see.

/** Call it before the session is stored, so that no session is ever without its plan. */
export function keepFloorPlan(sessionId: string, jpegBase64: string): Promise<void> {
  return writePlanFile(sessionId, jpegBase64);
}

/** The JPEG in base64, within the server's size limit. Null if the device has none. */
export function readFloorPlan(sessionId: string): Promise<string | null> {
  return readPlanFile(sessionId);
}

/** An address that the map can draw. Null if the device has none. */
export function floorPlanUri(sessionId: string): Promise<string | null> {
  return planFileUri(sessionId);
}

export function removeFloorPlan(sessionId: string): Promise<void> {
  return removePlanFile(sessionId);
}

/** Every member's, and any that an interrupted start left without a session. */
export function removeAllFloorPlans(): Promise<void> {
  return removePlanFiles();
}
