/** Runs the calendar tests with the phone in other time zones. Node reads TZ only at start-up. */
const { execFileSync } = require('node:child_process');

const TIME_ZONES = ['America/Toronto', 'Asia/Riyadh', 'Australia/Brisbane'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync('jest', ['--runInBand', '--verbose=false', 'src/utils/__tests__/calendar'], {
    stdio: 'inherit',
    env: { ...process.env, TZ: timeZone },
  });
}
