import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each zone needs a process of its own.
function evaluateInTimeZone(timeZone: string, expression: string): unknown {
  const script = `const time = require('./photoTime.ts'); console.log(JSON.stringify(${expression}));`;
  const options = {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  } as const;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options),
  );
}

it.each([
  ['Asia/Singapore', '2024-03-01T10:00:00', '10:00'],
  ['America/Los_Angeles', '2024-03-01T00:30:00', '00:30'],
  ['Europe/London', '2024-03-31T01:30:00', '01:30'],
])('in %s shows a photo taken at %s in March 2024 at %s', (timeZone, takenAt, clock) => {
  const sortTime = `time.toSortTime('${takenAt}')`;
  const expression = `[time.formatMonth(${sortTime}), time.formatPhotoClock(time.fromSortTime(${sortTime}))]`;
  expect(evaluateInTimeZone(timeZone, expression)).toEqual(['March 2024', clock]);
});

it('shows a modification time in the time zone of the device', () => {
  expect(
    evaluateInTimeZone('Asia/Singapore', 'time.getPhotoTime(null, Date.UTC(2024, 2, 1, 2))'),
  ).toBe('2024-03-01T10:00:00');
});
