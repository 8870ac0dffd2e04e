import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export type Environment = Record<string, string>;
export type LogWriter = (line: string) => void;

/** Child processes that run in the server's directory, with one environment and one log. */
export interface ProcessGroup {
  /** Resolves when the command has exited with status 0. */
  runCommand(name: string, command: string, args: string[], env?: Environment): Promise<void>;
  runPython(name: string, args: string[], env?: Environment): Promise<void>;
  /** Ends each process. The promises of those that were still running never settle. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function createProcessGroup(sharedEnv: Environment, writeLog: LogWriter): ProcessGroup {
  const children = new Set<ChildProcess>();
  let isStopped = false;

  const runCommand: ProcessGroup['runCommand'] = async (name, command, args, env) => {
    const child = spawn(command, args, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PYTHONUNBUFFERED: '1', ...sharedEnv, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl-C reaches only this process, which then stops its children in order.
      detached: true,
    });
    children.add(child);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => line.trim() && writeLog(`[${name}] ${line}`));
    }
    const [status, signal] = await once(child, 'close').finally(() => children.delete(child));
    if (isStopped) {
      return new Promise(() => {});
    }
    if (status !== 0) {
      throw new Error(`${name} exited with ${signal ?? `status ${status}`}`);
    }
  };

  process.on('exit', () => children.forEach(child => child.kill()));
  return {
    runCommand,
    runPython: (name, args, env) => runCommand(name, PYTHON_PATH, args, env),
    async stop(signal) {
      isStopped = true;
      await Promise.all([...children].map(child => child.kill(signal) && once(child, 'close')));
    },
  };
}
