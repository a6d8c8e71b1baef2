import { getInstant, NOW } from '../../../../test/fixtures/records';
import { formatInstant } from '../../../utils/timeFormat';
import { describeStatus } from './describeStatus';

const biscuit = { name: 'Biscuit' };
const olive = { name: 'Olive' };
const rex = { name: 'Rex', householdId: 'okafors', householdName: 'The Okafors' };
const luna = { name: 'Luna', householdId: 'parks', householdName: 'The Parks' };
const waiting = {
  kind: 'waiting',
  ownDogs: [biscuit],
  blockingDogs: [rex],
  precedingDogs: [],
  expiresAt: getInstant(10),
};
const conflict = {
  kind: 'conflict',
  ownDogs: [biscuit],
  concernsAllDogs: true,
  neighborDogNames: ['Rex'],
};
const ownTurn = { kind: 'ownTurn', ownDogs: [biscuit] };
const plan = { dog: rex, startMs: NOW };

test.each([
  [
    'Checking who’s out…',
    'Last updated 7:42.',
    { kind: 'updating', lastSync: { syncedAt: NOW, ageDays: 0 } },
  ],
  [
    'Last updated 2 days ago',
    'You’re offline, so we can’t tell who is out. Your taps are saved.',
    { kind: 'offline', lastSync: { syncedAt: NOW, ageDays: 2 } },
  ],
  [
    'Rex and Luna are out too',
    'Bringing Biscuit in would help keep things calm.',
    { kind: 'overlap', ownDogs: [biscuit], neighborDogNames: ['Rex', 'Luna'] },
  ],
  [
    'Rex is out too',
    'Bringing your dogs in would help keep things calm.',
    { kind: 'overlap', ownDogs: Array(10).fill(biscuit), neighborDogNames: ['Rex'] },
  ],
  [
    'Moose is out too',
    'Keep an ear out in case Biscuit barks.',
    { kind: 'reverseOverlap', ownDogs: [biscuit], neighborDogNames: ['Moose'] },
  ],
  [
    'Rex is waiting',
    'The Okafors will hear as soon as Biscuit is in.',
    { kind: 'neighborWaiting', ownDogs: [biscuit], neighborDogs: [rex] },
  ],
  [
    'Rex and Luna are waiting',
    'Your neighbors will hear as soon as Biscuit and Olive are in.',
    { kind: 'neighborWaiting', ownDogs: [biscuit, olive], neighborDogs: [rex, luna] },
  ],
  ['Biscuit is next', 'We’ll tell you as soon as Rex is inside, or check back at 7:52.', waiting],
  [
    'Luna is next',
    'Biscuit is after Luna. We’ll tell you when, or check back at 7:52.',
    { ...waiting, precedingDogs: [luna] },
  ],
  [
    'All clear',
    'Thanks for waiting. It’s your turn until 7:44.',
    { ...ownTurn, turnEndsAt: getInstant(2) },
  ],
  [
    'All clear',
    'The other dog is probably inside, but nobody confirmed it.',
    { ...ownTurn, isUnconfirmed: true },
  ],
  [
    'All clear for Biscuit',
    'Thanks for waiting. Biscuit can go out now.',
    { ...ownTurn, isOtherDogBlocked: true },
  ],
  ['Rex is out', 'A short wait keeps things calm.', conflict],
  ['Rex is out', 'Usually back inside in about 4 min.', { ...conflict, expectedReturnMin: 4 }],
  [
    '40 dogs are out',
    'Best for 9 of your dogs to wait.',
    {
      ...conflict,
      concernsAllDogs: false,
      ownDogs: Array(9).fill(biscuit),
      neighborDogNames: Array(40).fill('Rex'),
    },
  ],
  [
    'Luna is next',
    'They waited, so it’s their turn until 7:42.',
    { kind: 'neighborTurn', neighborDogs: [luna], turnEndsAt: NOW },
  ],
  [
    'Rex is next',
    'They waited, so it’s their turn now.',
    { kind: 'neighborTurn', neighborDogs: [rex] },
  ],
  [
    'No neighbors in range',
    'Everyone in your circles lives over 500\u00a0m away.',
    { kind: 'noNeighborInRange', hasNeighbor: true },
  ],
  ['Rex goes out soon', 'Planned for 7:42. Best to be inside by then.', { kind: 'planSoon', plan }],
  [
    'Biscuit is out',
    'All calm. Rex plans to go out at 7:42.',
    { kind: 'calmOuting', ownDogs: [biscuit], plan },
  ],
  ['All clear', 'No trigger dogs are out nearby.', { kind: 'clear', hasNearbyDog: true }],
])('%s: %s', (title, message, status) => {
  expect(describeStatus(status, instant => formatInstant(instant, true))).toEqual({
    title,
    message,
  });
});
