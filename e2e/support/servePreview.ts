import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join, resolve } from 'node:path';

export interface PreviewServer {
  readonly baseUrl: string;
  close(): void;
}

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function exportPreview(): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', 'dev', '-p', 'web'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves a new production build on a free port, unless `E2E_BASE_URL` names a running preview. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.E2E_BASE_URL) return { baseUrl: process.env.E2E_BASE_URL, close() {} };

  exportPreview();
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (bytes) => response.writeHead(200, { 'Content-Type': contentType }).end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
