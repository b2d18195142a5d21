import {USAGE, parseHeadlessOptions} from '../headless/parseHeadlessOptions';
import {runHeadlessClient} from '../headless/runHeadlessClient';

const ExitCode = {SUCCESS: 0, FAILURE: 1, USAGE: 2};

async function main() {
  let options;
  try {
    options = parseHeadlessOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return ExitCode.USAGE;
  }

  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());
  process.once('SIGTERM', () => controller.abort());
  const wasLinked = await runHeadlessClient(
    {...options, signal: controller.signal},
    report => console.log(JSON.stringify(report)),
  );
  if (!wasLinked) {
    throw new Error(`Not connected to ${options.targetId}`);
  }
  return ExitCode.SUCCESS;
}

main().then(
  exitCode => {
    process.exitCode = exitCode;
  },
  error => {
    console.error(error.message);
    process.exitCode = ExitCode.FAILURE;
  },
);
