import { systemClock } from '@gaugelark/core/clock';
import type { TestResult } from '@gaugelark/core/records/testResult';
import { STARTING, type Progress } from '@gaugelark/core/speedtest/progress';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { useSaveResult } from '@/features/results/queries';
import { measureResult } from '@/repositories/speedTests';
import { failureOf, type TestFailure } from '@/repositories/testFailure';
import { keepScreenAwake } from '@/services/keepAwake';
import type { LiveProgress } from './liveProgress';

/** Cancel appears under the finger that pressed Start, so a press this soon is a double tap. */
const DOUBLE_TAP_MS = 400;

export type ShownFailure = Exclude<TestFailure, 'cancelled' | 'offline' | 'noServer'>;

export type TestState =
  | { status: 'ready' | 'cancelled' | 'running' }
  | { status: 'failed'; failure: ShownFailure }
  | { status: 'measured' | 'unsaved' | 'saved'; result: TestResult };

export interface SpeedTest {
  state: TestState;
  live: LiveProgress;
  start(): void;
  cancel(): void;
  save(result: TestResult): void;
  saving: boolean;
}

function stateAfter(failure: TestFailure): TestState {
  if (failure === 'cancelled') return { status: 'cancelled' };
  // The screen says these by itself, for as long as they are true.
  if (failure === 'offline' || failure === 'noServer') return { status: 'ready' };
  return { status: 'failed', failure };
}

/** Runs a test while the screen has the focus, saves it, and gives way to its result. */
export function useSpeedTest(): SpeedTest {
  const [state, setState] = useState<TestState>({ status: 'ready' });
  const [live] = useState(() => createStore<Progress | null>(() => null));
  const run = useRef<{ controller: AbortController; startedAtMs: number } | null>(null);
  const focused = useRef(false);
  const { mutateAsync: saveResult, isPending: saving } = useSaveResult();

  useFocusEffect(
    useCallback(() => {
      focused.current = true;
      return () => {
        focused.current = false;
        run.current?.controller.abort();
      };
    }, []),
  );

  // Only after a render, by when the guard around an unsaved result has let go.
  useEffect(() => {
    if (state.status === 'saved') router.replace(`/results/${state.result.id}`);
  }, [state]);

  async function save(result: TestResult): Promise<void> {
    try {
      await saveResult(result);
    } catch {
      return setState({ status: 'unsaved', result });
    }
    if (focused.current) return setState({ status: 'saved', result });
    live.setState(null, true);
    setState({ status: 'ready' });
  }

  function show(progress: Progress): void {
    // Drawing shares a thread with the probes and would be timed as latency, so it waits for them.
    if (progress.phase === 'download' || progress.phase === 'upload') live.setState(progress, true);
  }

  async function start(): Promise<void> {
    if (run.current) return;
    const controller = new AbortController();
    run.current = { controller, startedAtMs: systemClock.nowMs() };
    const letScreenSleep = keepScreenAwake();
    live.setState(STARTING, true);
    setState({ status: 'running' });
    try {
      const result = await measureResult({ signal: controller.signal, onProgress: show });
      setState({ status: 'measured', result });
      await save(result);
    } catch (error) {
      live.setState(null, true);
      setState(stateAfter(failureOf(error)));
    } finally {
      run.current = null;
      letScreenSleep();
    }
  }

  function cancel(): void {
    if (run.current && systemClock.nowMs() - run.current.startedAtMs >= DOUBLE_TAP_MS) {
      run.current.controller.abort();
    }
  }

  return { state, live, saving, cancel, start: () => void start(), save: (r) => void save(r) };
}
