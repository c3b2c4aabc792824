/** Servers that belong to one test, which may therefore break them. */
import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { MARKETPLACE_API_KEY } from './environment';

const PYTHON_PATH = path.join(__dirname, '../../dev/python.sh');
const SERVER_URL = /(http|ws):\/\/127\.0\.0\.1:\d+/;

interface ServerOptions {
  environment?: Record<string, string>;
  input?: string;
}

/** Runs `python -m ...moduleArguments`, and resolves once the server prints its URL. */
export async function startServer(moduleArguments: string[], options: ServerOptions = {}) {
  const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
    env: { ...process.env, MARKETPLACE_API_KEY, ...options.environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  child.stdin.end(options.input);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const match = SERVER_URL.exec(String(chunk));
      if (match) resolve(match[0]);
    });
    child.on('exit', (code) => reject(new Error(`${moduleArguments[0]} exited with code=${code}`)));
  });
  return { url, stop: (signal: NodeJS.Signals = 'SIGTERM') => stopProcess(child, signal) };
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
}

function runPython(lines: string[]) {
  return execFileSync(PYTHON_PATH, ['-c', lines.join('\n')], { encoding: 'utf8' }).trim();
}

/** The URL of the database that `serve-scratch --port <port>` creates. */
export function getScratchDatabaseUrl(port: number) {
  return runPython([
    'import os',
    'from jaras_dev.databases import replace_database_name',
    `print(replace_database_name(os.environ["DATABASE_URL"], "jaras_scratch_${port}"))`,
  ]);
}

/** Terminates the LISTEN connections to this one database, and returns their count. */
export function terminateListeners(databaseUrl: string) {
  const sql = `SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'`;
  return Number(execFileSync('psql', ['-XAtc', sql, databaseUrl], { encoding: 'utf8' }));
}
