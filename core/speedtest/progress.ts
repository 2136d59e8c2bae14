import type { Curve } from '../records/testResult';
import type { SpeedServer } from './protocol';

export type Direction = 'download' | 'upload';
export type Phase = 'connecting' | 'latency' | Direction;

/** A snapshot of a running test. Each figure is null until its phase ends. */
export interface Progress {
  phase: Phase;
  server: SpeedServer | null;
  /** How far the phase has come, from 0 to 1. It never moves back within a phase. */
  fraction: number;
  /** The current speed for the gauge; null outside a transfer and before its first byte. */
  liveMbps: number | null;
  curves: Record<Direction, Curve | null>;
  bytesUsed: number;
  latencyMs: number | null;
  jitterMs: number | null;
  lossPct: number | null;
  downloadMbps: number | null;
  uploadMbps: number | null;
}

/** A test before anything is known. */
export const STARTING: Progress = {
  phase: 'connecting',
  server: null,
  fraction: 0,
  liveMbps: null,
  curves: { download: null, upload: null },
  bytesUsed: 0,
  latencyMs: null,
  jitterMs: null,
  lossPct: null,
  downloadMbps: null,
  uploadMbps: null,
};
