import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const DEV_SERVER_BINARY = path.resolve('.cache/dev-server');

export default function buildDevServer() {
  execFileSync('go', ['-C', 'server', 'build', '-o', DEV_SERVER_BINARY, './dev'], {
    stdio: 'inherit',
  });
}
