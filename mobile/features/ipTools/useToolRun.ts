import type { ToolRequest } from '@gaugelark/core/ipTools/request';
import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { saveRun } from '@/repositories/diagnosticRuns';
import { recordIpTool, type EndedRun, type IpToolOutcome } from '@/repositories/ipTools';

export interface ToolRun {
  /** The run under way, or the last one. */
  run: DiagnosticRun | null;
  running: boolean;
  outcome: IpToolOutcome | undefined;
  /** The host whose scan waits for the user's word. */
  unconfirmedHost: string | null;
  startError: Error | null;
  saveError: Error | null;
  start(request: ToolRequest): void;
  confirm(): void;
  dismiss(): void;
  cancel(): void;
  saveAgain(): void;
}

/** One run at a time. Leaving the screen cancels it, and it is saved as cancelled. */
export function useToolRun(): ToolRun {
  const client = useQueryClient();
  const [run, setRun] = useState<DiagnosticRun | null>(null);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  const saving = useMutation({
    mutationFn: (ended: EndedRun) => saveRun(ended.run, ended.owner),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.diagnosticRuns }),
  });
  const running = useMutation({
    mutationFn: ({ request, signal }: { request: ToolRequest; signal: AbortSignal }) =>
      recordIpTool(request, signal, setRun),
    onSettled(ended) {
      underWay.current = null;
      setRun(ended?.run ?? null);
      if (ended) saving.mutate(ended);
    },
  });

  function start(request: ToolRequest): void {
    if (underWay.current) return;
    underWay.current = new AbortController();
    saving.reset();
    running.mutate({ request, signal: underWay.current.signal });
  }

  const asked = running.data === null ? running.variables.request : null;
  return {
    run,
    running: running.isPending,
    outcome: running.data?.outcome,
    unconfirmedHost: asked?.host ?? null,
    startError: running.error,
    saveError: saving.error,
    start,
    confirm: () => asked?.tool === 'portscan' && start({ ...asked, confirmed: true }),
    dismiss: running.reset,
    cancel: () => underWay.current?.abort(),
    saveAgain: () => saving.variables && saving.mutate(saving.variables),
  };
}
