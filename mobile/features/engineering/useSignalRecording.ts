import type { SignalStatus } from '@gaugelark/core/rf/signalRecorder';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { startSignalRecording, type SignalRecording } from '@/repositories/signalRecordings';

export interface RecordingControls {
  /** The latest recording of this visit. It stays on show after it has finished. */
  status: SignalStatus | null;
  starting: boolean;
  /** This browser is recording something else. */
  refused: boolean;
  startFailure: Error | null;
  start(): void;
  stop(): void;
}

/** Records while the screen has the focus, so no sign-out or deletion can meet a recording. */
export function useSignalRecording(): RecordingControls {
  const client = useQueryClient();
  const [status, setStatus] = useState<SignalStatus | null>(null);
  const recording = useRef<SignalRecording | null>(null);
  const focused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      focused.current = true;
      return () => {
        focused.current = false;
        void recording.current?.close();
      };
    }, []),
  );

  function show(next: SignalStatus): void {
    setStatus(next);
    if (next.phase === 'finished') void client.invalidateQueries({ queryKey: queryKeys.sessions });
  }

  const begin = useMutation({
    // Starts take turns, so a double tap never leaves a recording that nothing can stop.
    scope: { id: 'signalRecording' },
    mutationFn: async () => {
      await recording.current?.close();
      recording.current = await startSignalRecording(show);
      if (!focused.current) await recording.current?.close();
      return recording.current !== null;
    },
  });

  return {
    status,
    starting: begin.isPending,
    refused: begin.data === false,
    startFailure: begin.error,
    start: begin.mutate,
    stop: () => void recording.current?.stop(),
  };
}
