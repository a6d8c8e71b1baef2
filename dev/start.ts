// Starts the dev server, Metro and the browser preview. Ctrl-C, or the exit of one, stops them all.
import concurrently, { type Command } from 'concurrently';
import { PORTS } from './ports';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const summary = `
  Preview  http://${host}:${PORTS.preview}  (open this; it lists the test logins)
  Server   http://${host}:${PORTS.server}
  Metro    http://${host}:${PORTS.metro}

  Ctrl-C stops all three. Data is kept in server/dev.db; delete it to start over.
`;

function waitForOutput(command: Command, text: string): Promise<void> {
  return new Promise(resolve => {
    command.stdout.subscribe(output => {
      if (output.includes(text)) {
        resolve();
      }
    });
  });
}

console.log('Compiling the server. The first time takes a few minutes.');

const { commands, result } = concurrently(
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

// Printed last, so that Metro's banner does not scroll the addresses away.
const [server, metro] = commands;
Promise.all([waitForOutput(server, 'Listening on'), waitForOutput(metro, 'Welcome to Metro')]).then(
  () => console.log(summary),
);

result.catch(() => {
  process.exitCode = 1;
});
