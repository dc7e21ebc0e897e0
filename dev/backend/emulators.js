import {
  createWriteStream,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { attempt, debounce } from 'es-toolkit';
import { execa } from 'execa';
import { PROJECT_ID } from '../ports.js';
import { fromRoot } from './paths.js';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** The CLI takes ports only from a config file, and that must sit beside the rules and the functions. */
function writeConfig(ports, host) {
  const config = JSON.parse(readFileSync(fromRoot('firebase.dev.json'), 'utf8'));
  for (const name of EMULATORS) config.emulators[name] = { host, port: ports[name] };
  config.emulators.firestore.websocketPort = ports.firestoreSocket;
  const path = fromRoot(`.firebase.ports-${ports.app}.json`);
  writeFileSync(path, JSON.stringify(config));
  return path;
}

/** A CLI profile of our own: signed out, and with no message of the day to fetch. */
function writeCliProfile() {
  const folder = fromRoot('.local/cli');
  mkdirSync(`${folder}/configstore`, { recursive: true });
  writeFileSync(
    `${folder}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return folder;
}

/**
 * To save the data, the CLI finds its emulators through a temporary file named after the project.
 * The test backend would otherwise share that file with a running dev backend, and remove it.
 */
function makeTempFolder(ports) {
  const folder = join(tmpdir(), `rinkday-${ports.app}`);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** The emulator watches only dev/functions, so a change to the real server code is passed on. */
function watchServerCode() {
  const nudge = debounce(() => utimesSync(fromRoot('dev/functions/index.js'), new Date(), new Date()), 300);
  return watch(fromRoot('functions'), { recursive: true }, nudge).on('error', nudge);
}

/** Resolves, once the emulators are ready, to a function that stops them. With `dataFolder`, data outlasts them. */
export async function startEmulators({ ports, host, dataFolder }) {
  const config = writeConfig(ports, host);
  const cli = execa(
    'firebase',
    [
      ...[
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--config',
        config,
      ],
      // One process for all functions has no cold starts, but opens a debugger, which must stay on loopback.
      ...(host === '127.0.0.1' ? ['--inspect-functions', String(ports.inspector)] : []),
      ...(dataFolder ? ['--export-on-exit', dataFolder] : []),
      ...(dataFolder && existsSync(dataFolder) ? ['--import', dataFolder] : []),
    ],
    {
      cwd: fromRoot(),
      env: {
        XDG_CONFIG_HOME: writeCliProfile(),
        TMPDIR: makeTempFolder(ports),
        // Java's second compiler takes two fifths of the Firestore emulator's CPU, and never earns it back here.
        JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      // In its own process group it gets one interrupt, ours. A second would skip saving the data.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );

  const logPath = fromRoot(`.local/emulators-${ports.app}.log`);
  cli.all.pipe(createWriteStream(logPath));
  const ready = new Promise((resolve) => {
    cli.all.on('data', (text) => String(text).includes('All emulators ready') && resolve(true));
  });
  if (!(await Promise.race([ready, cli.then(() => false)])))
    throw new Error(`The emulators did not start; see ${logPath}`);

  const watcher = watchServerCode();
  return async () => {
    watcher.close();
    cli.kill('SIGINT');
    await cli;
    // The CLI leaves a helper process behind when it is stopped while reloading the functions.
    attempt(() => process.kill(-cli.pid, 'SIGKILL'));
    rmSync(config, { force: true });
  };
}
