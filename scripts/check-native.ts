// Checks the Kotlin and Swift as far as that can go without a mobile SDK: syntax, style and
// linking, but not types. Run it with `npm run check:native`.
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, attempt, ROOT, TaskError } from './processes.js';
import { findProgram } from './system';

const MODULE = join(ROOT, 'mobile/modules/device-probe');
const MODULE_CLASS = 'DeviceProbeModule';
const KTLINT_VERSION = '1.8';
const KTLINT_HOME = join(ROOT, `.cache/ktlint-${KTLINT_VERSION}`);

function sources(extension: string): string[] {
  const names = readdirSync(MODULE, { recursive: true, encoding: 'utf8' });
  const files = names.filter((name) => name.endsWith(extension) && !name.includes('/build/'));
  if (files.length === 0) throw new TaskError(`found no ${extension} file in ${MODULE}`);
  return files.map((name) => join(MODULE, name));
}

function installKtlint(): void {
  const micromamba = findProgram('micromamba');
  if (!micromamba)
    throw new TaskError('ktlint is installed by micromamba, which is not on the PATH');
  announce('Installing ktlint');
  const from = ['--override-channels', '-c', 'conda-forge', `ktlint=${KTLINT_VERSION}`];
  if (!attempt(micromamba, ['create', '-qy', '-p', KTLINT_HOME, ...from])) {
    throw new TaskError(`could not install ktlint ${KTLINT_VERSION} from conda-forge`);
  }
}

function lintKotlin(): void {
  const ktlint = join(KTLINT_HOME, 'bin/ktlint');
  if (!existsSync(ktlint)) installKtlint();
  announce('Linting Kotlin');
  // ktlint finds its jar and its Java through its conda environment.
  const env = {
    ...process.env,
    JAVA_HOME: join(KTLINT_HOME, 'lib/jvm'),
    CONDA_PREFIX: KTLINT_HOME,
  };
  if (!attempt(ktlint, ['--relative', ...sources('.kt')], { env })) {
    throw new TaskError('the Kotlin does not pass ktlint');
  }
}

function parseSwift(): void {
  announce('Parsing Swift');
  registerDynamicLanguage({ swift });
  for (const file of sources('.swift')) {
    const root = parse('swift', readFileSync(file, 'utf8')).root();
    // The parser marks what it skips as an error, and makes up an empty token for what is missing.
    const fault = root.find({ rule: { kind: 'ERROR' } }) ?? findMissing(root);
    if (fault) throw new TaskError(`syntax error at ${file}:${fault.range().start.line + 1}`);
  }
}

function findMissing(node: SgNode): SgNode | undefined {
  return node.text() === '' ? node : node.children().map(findMissing).find(Boolean);
}

function checkLinking(platform: 'android' | 'apple', extension: string): void {
  announce(`Checking autolinking for ${platform}`);
  const command = join(ROOT, 'node_modules/expo/bin/autolinking');
  const output = execFileSync(process.execPath, [command, 'resolve', '-p', platform, '--json'], {
    cwd: join(ROOT, 'mobile'),
    encoding: 'utf8',
  });
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const linked = modules.find(({ packageName }) => packageName === 'device-probe');
  const declared = sources(extension).some((file) =>
    readFileSync(file, 'utf8').includes(`class ${MODULE_CLASS}`),
  );
  if (!declared || !JSON.stringify(linked ?? {}).includes(`${MODULE_CLASS}"`)) {
    throw new TaskError(`${MODULE_CLASS} is not linked into the ${platform} build`);
  }
}

try {
  parseSwift();
  checkLinking('android', '.kt');
  checkLinking('apple', '.swift');
  lintKotlin();
} catch (error) {
  if (!(error instanceof TaskError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
