import type { SpawnSyncOptions } from 'node:child_process';

export const ROOT: string;
export class TaskError extends Error {}
export function announce(message: string): void;
export function attempt(program: string, args: string[], options?: SpawnSyncOptions): boolean;
export function attemptNpm(args: string[], options?: SpawnSyncOptions): boolean;
