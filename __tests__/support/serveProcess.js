import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const cli = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

// Runs a Node program that prints its address, and ends it with this process.
export const startListener = async (args, env) => {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'exit').finally(() => process.off('exit', kill));
  const [line] = await Promise.race([
    once(createInterface({ input: child.stdout }), 'line'),
    ended.then(() => Promise.reject(new Error(`${args[0]} did not start`))),
  ]);
  return {
    serverUrl: /http:\S+/.exec(line)[0],
    pid: child.pid,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
};

// The real `serve` command, on loopback.
export const startServeProcess = ({ dataDir, databaseUrl = '' }, env) =>
  startListener(
    [cli, 'serve', '--host', '127.0.0.1', '--port', '0', '--data', dataDir],
    { DATABASE_URL: databaseUrl, LOG_LEVEL: 'error', ...env },
  );
