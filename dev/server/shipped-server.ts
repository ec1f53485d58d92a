// The server as it ships, in a process of its own, for benchmarks and soak tests. The stand-ins stay in this one.
import { type ChildProcess, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import express from 'express';
import project from '../../package.json' with { type: 'json' };
import { cardGatewayRouter } from './card-gateway.tsx';
import { type Person, signIn } from './client.ts';
import { devSettings } from './dev-settings.ts';
import { openInbox } from './inbox.tsx';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export interface ShippedServer {
  url: string;
  /** Where /dev/inbox and /dev/gateway answer. */
  standInsUrl: string;
  /** The process that is running now. Its `stdout` is the log. */
  process: ChildProcess;
  signIn(email: string): Promise<Person>;
  /** Ends the process with `signal`, and starts another at the same address. */
  restart(signal?: NodeJS.Signals): Promise<void>;
  close(): Promise<void>;
}

/** Without the web app, which takes far longer. */
export function buildServer(): void {
  execSync('npm run build --workspace backend', { cwd: ROOT });
}

async function listen(app?: RequestListener): Promise<{ listener: Server; url: string }> {
  const listener = createServer(app).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { listener, url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

const hasEnded = (child: ChildProcess): boolean => child.exitCode !== null || child.signalCode !== null;

async function launch(url: string, env: NodeJS.ProcessEnv, nodeFlags: string[] = []): Promise<ChildProcess> {
  const child = spawn(process.execPath, [...nodeFlags, ...project.scripts.start.split(' ').slice(1)], {
    cwd: ROOT,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.resume();
  const kill = (): void => void child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    if (hasEnded(child)) throw new Error('The server did not start.');
    await setTimeout(25);
  }
  return child;
}

async function end(child: ChildProcess, signal?: NodeJS.Signals): Promise<void> {
  if (!hasEnded(child) && child.kill(signal)) await once(child, 'exit');
}

/** Runs what `buildServer` last built. `settings` are added to the server's environment. */
export async function startShippedServer(options: {
  databaseUrl: string;
  settings?: Record<string, string | undefined>;
  nodeFlags?: string[];
}): Promise<ShippedServer> {
  const inbox = await openInbox();
  const app = express();
  const standIns = await listen(app);
  const GATEWAY_URL = `${standIns.url}/dev/gateway`;
  app.use('/dev/inbox', inbox.router).use('/dev/gateway', cardGatewayRouter(GATEWAY_URL));

  const { listener: portHolder, url } = await listen();
  await once(portHolder.close(), 'close');
  const env = {
    ...devSettings(options.databaseUrl, inbox.smtpUrl),
    NODE_ENV: 'production',
    PORT: new URL(url).port,
    PUBLIC_URL: url,
    SMS_URL: `${standIns.url}/dev/inbox`,
    GATEWAY_URL,
    ...options.settings,
  };

  const server: ShippedServer = {
    url,
    standInsUrl: standIns.url,
    process: await launch(url, env, options.nodeFlags),
    signIn: (email) => signIn(url, email, standIns.url),
    async restart(signal) {
      await end(server.process, signal);
      server.process = await launch(url, env, options.nodeFlags);
    },
    async close() {
      await end(server.process);
      standIns.listener.close().closeAllConnections();
      await inbox.close();
    },
  };
  return server;
}
