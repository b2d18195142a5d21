import {createDiagnosticLog} from '../../../src/services/diagnostics/createDiagnosticLog';
import {redactSecrets, registerSecret} from '../../../src/utils/redactSecrets';
import {openTestServices} from '../../helpers/openTestServices';

test.each([
  ['login password=hunter2 refused', 'login password=[redacted] refused'],
  ['KEY=ABCD-1234&ACTION=INSERT', 'KEY=[redacted]&ACTION=INSERT'],
  ['{"secret":"two words"}', '{"secret":[redacted]}'],
  ['got eyJhbGci.eyJzdWIi.c2ln', 'got [redacted]'],
])('redacts %s', (text, expected) => {
  expect(redactSecrets(text)).toBe(expected);
});

test('redacts nested data', () => {
  registerSecret('s3cr3t.+');

  expect(
    redactSecrets({
      values: [{message: 'sent s3cr3t.+', idToken: 'abc', count: 1}],
    }),
  ).toEqual({
    values: [{message: 'sent [redacted]', idToken: '[redacted]', count: 1}],
  });
});

test('a short secret is redacted only as a whole word', () => {
  registerSecret('ham');

  expect(redactSecrets('sent ham to Birmingham')).toBe(
    'sent [redacted] to Birmingham',
  );
});

test('the log keeps its newest 300 lines in order', () => {
  const log = createDiagnosticLog();

  for (let index = 0; index < 350; index++) {
    log.record('test', `event ${index}`);
  }

  const lines = log.getText().split('\n');
  expect(lines).toHaveLength(300);
  expect(lines[0]).toMatch(/event 50$/);
  expect(lines.at(-1)).toMatch(/event 349$/);
});

test('the log hides a secret that is registered after it was recorded', () => {
  const log = createDiagnosticLog();
  log.record('radio', 'Refused', new Error('late-s3cret is wrong'));

  registerSecret('late-s3cret');

  expect(log.getText()).toMatch(/Refused Error: \[redacted\] is wrong$/);
});

test('a report does not contain a stored secret that the user pasted', async () => {
  const {credentials, reports} = await openTestServices();
  await credentials.setSecret('ASL', 'pasted-by-mistake');

  await reports.send({text: 'My password: pasted-by-mistake is refused'});

  expect(reports.list.getValue()).toMatchObject([
    {
      text: 'My password: [redacted] is refused',
      logAttached: false,
      status: 'OPEN',
    },
  ]);
});

test('the diagnostic text starts with the device’s details', async () => {
  const {reports} = await openTestServices();

  expect(await reports.getDiagnosticText()).toMatch(
    /^Overlink 1.0.0 on Test OS 1 \(Test device\)\n/,
  );
});
