import { handOver } from '../foreground';
import build from './build';

export default async function start(args: string[]): Promise<void> {
  await build();
  await handOver(['dist/cli.js', 'serve', '--local', ...args]);
}
