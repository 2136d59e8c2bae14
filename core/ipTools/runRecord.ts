import { MAX_OUTPUT_LENGTH, type DiagnosticRun } from '../records/diagnosticRun';
import { MAX_LINE_LENGTH } from './protocol';
import type { ToolRequest } from './request';

const CUT_MARK = '…';
/** The rest is kept for the cut mark and a failure's reason. */
const OUTPUT_ROOM = MAX_OUTPUT_LENGTH - 2 * MAX_LINE_LENGTH;

const joined = (output: string, line: string): string => (output ? `${output}\n${line}` : line);

export function beginRun(id: string, request: ToolRequest, startedAt: string): DiagnosticRun {
  const { tool, host, ...rest } = request;
  const params = 'ports' in rest ? { ports: rest.ports } : rest;
  return {
    id,
    tool,
    target: host,
    params,
    output: '',
    status: 'running',
    startedAt,
    endedAt: null,
  };
}

/** Output beyond what a record can hold is dropped, and a mark says so. */
export function withLine(run: DiagnosticRun, line: string): DiagnosticRun {
  if (run.output.length > OUTPUT_ROOM) return run;
  const output = joined(run.output, line);
  const fits = output.length <= OUTPUT_ROOM;
  return { ...run, output: fits ? output : output.slice(0, OUTPUT_ROOM) + CUT_MARK };
}

export function failRun(run: DiagnosticRun, reason: string, endedAt: string | null): DiagnosticRun {
  return { ...run, status: 'failed', output: joined(run.output, reason), endedAt };
}
