// Starts the dev server, Metro and the browser preview. Ctrl-C, or the exit of one, stops them all.
import concurrently from 'concurrently';
import { PORTS } from './ports';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

console.log(`
  Preview  http://${host}:${PORTS.preview}
  Server   http://${host}:${PORTS.server}
  Metro    http://${host}:${PORTS.metro}

  The server prints the test logins once it has compiled.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `go -C server run ./dev -listen ${host}:${PORTS.server} -database dev.db -time-zone ${timeZone} {@}`,
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${host} --port ${PORTS.metro}`,
    },
    {
      name: 'preview',
      command: `vite dev/preview --logLevel warn --host ${host} --port ${PORTS.preview}`,
    },
  ],
  { killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
);
result.catch(() => {
  process.exitCode = 1;
});
