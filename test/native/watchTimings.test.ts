import {listSourceFiles, readAndroidText} from './androidFiles';
import {listIosFiles, readIosText} from './iosFiles';

const kotlinSource = listSourceFiles('wear', '.kt')
  .map(readAndroidText)
  .join('\n');
const swiftSource = listIosFiles('LinelightWatch', /\.swift$/)
  .map(readIosText)
  .join('\n');

// These bound how long a watch can show a phase that has ended.
test.each([
  ['REFRESH_INTERVAL_MS = 1_000L', 'refreshInterval = Duration.seconds(1)'],
  ['STATE_TIMEOUT_MS = 3_000L', 'stateTimeout = Duration.seconds(3)'],
  ['DEADLINE_GRACE_MS = 500L', 'deadlineGrace = Duration.milliseconds(500)'],
])('both watches declare %s', (kotlinDeclaration, swiftDeclaration) => {
  expect(kotlinSource).toContain(kotlinDeclaration);
  expect(swiftSource).toContain(swiftDeclaration);
});
