// The door to every npm script. It is plain JavaScript because it runs before anything is
// installed; the tasks behind it are TypeScript.
import { ensureInstalled } from './install.js';
import { TaskError } from './processes.js';

const [task, ...args] = process.argv.slice(2);

// npm runs "prepare" after a plain install too. It names the package's source only when it is
// about to pack it, for `npm pack` or an install from git, and only then is a build needed.
if (task === 'prepare' && !process.env.npm_package_resolved) process.exit();

try {
  ensureInstalled();
  const { register } = await import('tsx/esm/api');
  const unregister = register();
  const { default: run } = await import(`./tasks/${task === 'prepare' ? 'build' : task}.ts`);
  await unregister();
  await run(args);
} catch (error) {
  if (!(error instanceof TaskError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
