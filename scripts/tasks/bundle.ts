import { join } from 'node:path';
import { exportApp } from '../build/expo';
import { announce, ROOT } from '../processes.js';

/** React Native ships its Hermes compiler for Linux on x64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Bundles the app as phones load it, which catches imports that only the web accepts. */
export default function bundle(): void {
  const form = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler here)';
  announce(`Bundling for Android and iOS, as ${form}`);
  const folder = join(ROOT, 'mobile', '.cache', 'bundles');
  exportApp(['android', 'ios'], folder, HAS_HERMES_COMPILER ? [] : ['--no-bytecode']);
}
