import {
  createConflict,
  createDog,
  createNeighborDog,
  createWaitRequest,
  getInstant,
  NOW,
} from '../../../../test/fixtures/records';
import { MINUTE_MS } from '../../../utils/duration';
import { computeExpectedReturnMin, deriveStatus } from './deriveStatus';

const biscuit = createDog();
const olive = createDog({ id: 'olive', name: 'Olive' });
const rex = createNeighborDog();
const luna = createNeighborDog({ id: 'luna', name: 'Luna' });
const nearbyRex = { ...rex, ...createConflict() };
const clearRequest = createWaitRequest({ blockingDogIds: [] });
const lunaTurn = { ...clearRequest, dogId: 'luna', turnEndsAt: getInstant(2) };

function deriveTestStatus(overrides) {
  const input = {
    connectionStatus: 'online',
    lastSyncedAt: NOW,
    insideDogs: [biscuit, olive],
    outDogs: [],
    nearbyDogs: [],
    waitRequests: [],
    neighborDogsById: { rex, luna },
    hasNeighbor: true,
    hasNeighborInRange: true,
    planStarts: [],
  };
  return deriveStatus({ ...input, ...overrides }, NOW);
}

describe('priority', () => {
  const pip = createDog({ id: 'pip', name: 'Pip' });
  const causes = [
    { kind: 'overlap', nearbyDogs: [{ ...nearbyRex, conflictingDogIds: ['olive'] }] },
    {
      kind: 'neighborWaiting',
      waitRequests: [createWaitRequest({ dogId: 'rex', blockingDogIds: ['olive'] })],
    },
    { kind: 'ownTurn', waitRequests: [{ ...clearRequest, dogId: 'pip' }] },
    { kind: 'waiting', waitRequests: [createWaitRequest()] },
    { kind: 'conflict', nearbyDogs: [nearbyRex] },
    { kind: 'neighborTurn', waitRequests: [lunaTurn] },
    {
      kind: 'reverseOverlap',
      nearbyDogs: [{ ...nearbyRex, conflictingDogIds: [], overlapDogIds: ['olive'] }],
    },
    { kind: 'planSoon', planStarts: [{ dog: rex, startMs: NOW }] },
    { kind: 'calmOuting' },
  ];

  test.each(causes)('$kind precedes every later status', cause => {
    const activeCauses = causes.slice(causes.indexOf(cause));

    const status = deriveTestStatus({
      insideDogs: [biscuit, pip],
      outDogs: [olive],
      nearbyDogs: activeCauses.flatMap(({ nearbyDogs = [] }) => nearbyDogs),
      waitRequests: activeCauses.flatMap(({ waitRequests = [] }) => waitRequests),
      planStarts: activeCauses.flatMap(({ planStarts = [] }) => planStarts),
    });

    expect(status.kind).toBe(cause.kind);
  });

  test.each(['updating', 'offline'])('%s precedes an own turn', connectionStatus => {
    expect(deriveTestStatus({ connectionStatus, waitRequests: [clearRequest] }).kind).toBe(
      connectionStatus,
    );
  });
});

test('is not clear without a neighbor in range', () => {
  expect(deriveTestStatus({ hasNeighborInRange: false }).kind).toBe('noNeighborInRange');
});

describe('a conflict in the other direction only', () => {
  const nearbyDogs = [{ ...nearbyRex, conflictingDogIds: [] }];

  test('leaves an inside dog clear', () => {
    expect(deriveTestStatus({ nearbyDogs }).kind).toBe('clear');
  });

  test('is a reverse overlap for a dog that is out', () => {
    expect(
      deriveTestStatus({ nearbyDogs, insideDogs: [], outDogs: [biscuit, olive] }),
    ).toMatchObject({
      kind: 'reverseOverlap',
      ownDogs: [biscuit],
    });
  });
});

describe('wait queue', () => {
  test('ignores an own request at expiresAt', () => {
    const waitRequests = [createWaitRequest({ expiresAt: getInstant() })];

    expect(deriveTestStatus({ waitRequests, nearbyDogs: [nearbyRex] }).kind).toBe('conflict');
  });

  test('gives a waiting neighbor the turn after a bring-in that has not synced', () => {
    const waitRequests = [createWaitRequest({ dogId: 'rex', blockingDogIds: ['biscuit'] })];

    expect(deriveTestStatus({ waitRequests }).kind).toBe('neighborTurn');
  });

  test('shows a neighbor with the turn as waiting after a let-out that has not synced', () => {
    const input = { waitRequests: [lunaTurn], insideDogs: [olive], outDogs: [biscuit] };

    expect(deriveTestStatus(input).kind).toBe('neighborWaiting');
  });

  test("ignores a neighbor's turn at turnEndsAt", () => {
    expect(
      deriveTestStatus({ waitRequests: [{ ...lunaTurn, turnEndsAt: getInstant() }] }).kind,
    ).toBe('clear');
  });

  test('ignores the turn of a dog without a conflict', () => {
    expect(deriveTestStatus({ waitRequests: [lunaTurn], insideDogs: [olive] }).kind).toBe('clear');
  });

  test('keeps waiting behind a preceding dog when no dog is out', () => {
    const waitRequests = [lunaTurn, { ...clearRequest, precedingDogIds: ['luna'] }];

    expect(deriveTestStatus({ waitRequests })).toMatchObject({
      kind: 'waiting',
      precedingDogs: [luna],
    });
  });
});

test.each([
  [-2, 'clear', false],
  [-1, 'planSoon', true],
  [10, 'planSoon', true],
  [11, 'clear', true],
  [720, 'clear', true],
  [721, 'clear', false],
])('a plan in %i min gives %s, with the plan: %s', (offsetMin, kind, hasPlan) => {
  const plan = { dog: rex, startMs: NOW + offsetMin * MINUTE_MS };

  expect(deriveTestStatus({ planStarts: [plan] })).toMatchObject({
    kind,
    plan: hasPlan ? plan : undefined,
  });
});

test.each([
  [[4], 4],
  [[0.2], 1],
  [[2, 6], 6],
  [[0], undefined],
  [[4, -1], undefined],
  [[4, undefined], undefined],
])('returns expected in %j min give an estimate of %s', (offsetsMin, expectedMin) => {
  const conflicts = offsetsMin.map(offset =>
    createConflict({ expectedReturnAt: offset === undefined ? undefined : getInstant(offset) }),
  );

  expect(computeExpectedReturnMin(conflicts, NOW)).toBe(expectedMin);
});
