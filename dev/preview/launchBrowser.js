import {chromium} from 'playwright-core';
import {findBrowser} from '../../desktop/host/findBrowser';

/** Gives the browser a microphone that plays `microphoneWavPath`, and no route but loopback. */
export function getAutomationArguments({microphoneWavPath, unreachablePort}) {
  const hostRules = [
    unreachablePort && `MAP 127.0.0.1:${unreachablePort} ~NOTFOUND`,
    'MAP 127.0.0.1 127.0.0.1',
    'MAP * ~NOTFOUND',
  ];
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
    `--host-resolver-rules=${hostRules.filter(Boolean).join()}`,
    '--disable-gpu',
    '--disable-quic',
    '--disable-lcd-text',
    '--font-render-hinting=none',
  ];
}

export function launchBrowser({microphoneWavPath}) {
  return chromium.launch({
    executablePath: findBrowser(),
    args: getAutomationArguments({microphoneWavPath}),
  });
}
