import {openWavWriter} from '../../../dev/headless/openWavWriter';

/** Turns `{name: value}` into `--name value`, omitting undefined values. */
export function formatArguments(options) {
  return Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [`--${name}`, String(value)]);
}

/** Returns the arguments that make Node run the headless client. */
export function getHeadlessArguments(options) {
  return [
    '--require',
    'tsx/cjs',
    'dev/commands/headless.js',
    ...formatArguments(options),
  ];
}

export function parseReports(output) {
  return output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

export function writeWavFile(filePath, samples) {
  const writer = openWavWriter(filePath);
  writer.write(samples);
  writer.close();
}
