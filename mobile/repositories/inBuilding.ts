import { systemClock } from '@gaugelark/core/clock';
import { copyPlan, type ChosenImage, type PlanRefusal } from '@gaugelark/core/inBuilding/planImage';
import { Walk, type WalkRig } from '@gaugelark/core/inBuilding/walk';
import type { Owner } from '@gaugelark/core/storage/layout';
import { watchForeground } from '@/services/foreground';
import { newId } from '@/services/ids';
import { discardImage, imageCodec } from '@/services/imageCodec';
import { keepScreenAwake } from '@/services/keepAwake';
import { readCell, readNetwork, requestRfPermissions } from '@/services/radio';
import { claimRecording } from '@/services/recordingClaim';
import { feedbackRecords } from './feedback';
import { keepFloorPlan, removeFloorPlan } from './floorPlans';
import { pingFromPhone } from './phonePing';
import { beginSession, deleteSession, sessionStore } from './sessions';
import { holdFloorPlans } from './sync';

/** Copies the image and opens a session on it, or says why the image cannot be a plan. */
export async function startWalk(
  image: ChosenImage,
  workOrderId: string | null,
): Promise<PlanRefusal | null> {
  const plan = await copyPlan(image, imageCodec);
  discardImage(image.uri);
  if (typeof plan === 'string') return plan;
  await requestRfPermissions();
  const { jpegBase64, ...floorPlan } = plan;
  const id = newId();
  try {
    await keepFloorPlan(id, jpegBase64);
    await beginSession({ id, kind: 'inbuilding', workOrderId, floorPlan });
  } catch (error) {
    await removeFloorPlan(id);
    throw error;
  }
  return null;
}

export async function discardWalk(id: string): Promise<void> {
  await deleteSession(id);
  await removeFloorPlan(id);
}

export interface HeldWalk {
  walk: Walk;
  /** The session stays open, and can be held again. */
  letGo(): Promise<void>;
}

/** Takes up an open session. Null while this browser is recording something else. */
export async function holdWalk(
  id: string,
  owner: Owner | null,
  onReportFailure: WalkRig['onReportFailure'],
): Promise<HeldWalk | null> {
  const releaseClaim = await claimRecording(() => void letGo());
  if (!releaseClaim) return null;
  const rig: WalkRig = {
    clock: systemClock,
    wallMs: Date.now,
    sessions: sessionStore,
    readNetwork,
    readCell,
    ping: pingFromPhone,
    saveFeedback: (event) => feedbackRecords.save(event, owner),
    onReportFailure,
  };
  const walk = new Walk(rig, id, owner);
  const unwatch = watchForeground((inForeground) => inForeground || walk.interrupt());
  const holds = [releaseClaim, keepScreenAwake(), holdFloorPlans(), unwatch];
  async function letGo(): Promise<void> {
    await walk.close();
    holds.splice(0).forEach((release) => release());
  }
  return { walk, letGo };
}
