import { fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createDog, createHousehold, createMember } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pressButtons } from '../../../test/userActions';
import { HouseholdScreen } from './HouseholdScreen';

const NON_ADMIN_SNAPSHOT = createSnapshot({
  household: createHousehold({ adminUserId: 'sam', inviteCode: undefined, inviteUrl: undefined }),
  members: [createMember({ role: 'member' }), createMember({ userId: 'sam', displayName: 'Sam' })],
});
const ARCHIVED_DOG_SNAPSHOT = createSnapshot({ dogs: [createDog({ archived: true })] });

describe('dogs', () => {
  test('opens the editor of a dog', async () => {
    const { getCurrentRoute } = await renderScreen(HouseholdScreen);

    pressButtons('Olive, low reactivity.');

    expect(getCurrentRoute()).toMatchObject({ name: 'DogEditor', params: { dogId: 'olive' } });
  });

  test('offers to add a dog in the empty state', async () => {
    const { getCurrentRoute } = await renderScreen(HouseholdScreen, {
      snapshot: createSnapshot({ dogs: [] }),
    });

    pressButtons('Add a dog');

    expect(getCurrentRoute().name).toBe('DogEditor');
  });

  test('replaces the add link with an explanation at 10 dogs', async () => {
    const dogs = Array.from({ length: 10 }, (_, index) => createDog({ id: `dog-${index}` }));
    await renderScreen(HouseholdScreen, { snapshot: createSnapshot({ dogs }) });

    expect(screen.getByText(/up to 10 dogs/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a dog')).toBeNull();
  });

  test('restores an archived dog', async () => {
    const { server, advanceClock } = await renderScreen(HouseholdScreen, {
      snapshot: ARCHIVED_DOG_SNAPSHOT,
    });

    pressButtons('Restore Biscuit');
    await advanceClock();

    expect(server.getWrites()).toMatchObject([
      { route: 'PATCH /dogs/biscuit', body: { archived: false } },
    ]);
  });

  test('explains a restore that exceeds the dog limit', async () => {
    const responses = { 'PATCH /dogs/biscuit': createProblemResponse(409, 'dog_limit') };
    const { advanceClock } = await renderScreen(HouseholdScreen, {
      snapshot: ARCHIVED_DOG_SNAPSHOT,
      responses,
    });

    pressButtons('Restore Biscuit');
    await advanceClock();

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 dogs/);
  });
});

describe('administration', () => {
  test.each([
    [
      'removes a member',
      ['Options for Sam', 'Remove from household', 'Remove'],
      'DELETE /households/lindqvists/members/sam',
    ],
    [
      'transfers the admin role',
      ['Options for Sam', 'Make admin', 'Hand over admin'],
      'PUT /households/lindqvists/admin',
    ],
    [
      'regenerates the invite code',
      ['New invite code', 'Get a new code'],
      'POST /households/lindqvists/invite-code',
    ],
    [
      'deletes the household',
      ['Delete household', 'Delete for everyone'],
      'DELETE /households/lindqvists',
    ],
  ])('%s after a confirmation', async (_name, buttonNames, route) => {
    const { server, advanceClock } = await renderScreen(HouseholdScreen);

    pressButtons(...buttonNames);
    await advanceClock();

    expect(server.getWrites()).toMatchObject([{ route }]);
  });

  test('closes the menu of a member who has left', async () => {
    const { publishSnapshot } = await renderScreen(HouseholdScreen);
    pressButtons('Options for Sam');

    await publishSnapshot(createSnapshot({ members: [createMember()] }));

    expect(screen.queryByText('Remove from household')).toBeNull();
  });

  test('shows the invite code to the admin', async () => {
    await renderScreen(HouseholdScreen);

    expect(screen.getByText('R4T 9WB')).toBeOnTheScreen();
  });

  test('hides the admin’s actions from other members', async () => {
    await renderScreen(HouseholdScreen, { snapshot: NON_ADMIN_SNAPSHOT });

    expect(screen.queryAllByRole('button', { name: /Options for|code|Delete/ })).toEqual([]);
  });

  test('replaces the invitation with an explanation at 10 members', async () => {
    const members = Array.from({ length: 10 }, (_, index) =>
      createMember({ userId: `user-${index}` }),
    );
    await renderScreen(HouseholdScreen, { snapshot: createSnapshot({ members }) });

    expect(screen.getByText(/up to 10 members/)).toBeOnTheScreen();
    expect(screen.queryByText('Share code')).toBeNull();
  });
});

describe('leaving', () => {
  test('removes the user’s own membership', async () => {
    const { server, advanceClock } = await renderScreen(HouseholdScreen, {
      snapshot: NON_ADMIN_SNAPSHOT,
    });

    pressButtons('Leave household', 'Leave');
    await advanceClock();

    expect(server.getWrites()).toMatchObject([
      { route: 'DELETE /households/lindqvists/members/maya' },
    ]);
  });

  test('first transfers the admin role to the chosen member', async () => {
    const snapshot = createSnapshot();
    snapshot.profiles.members.push(
      createMember({ userId: 'eli', displayName: 'Eli', role: 'member' }),
    );
    const { server, advanceClock } = await renderScreen(HouseholdScreen, { snapshot });

    pressButtons('Leave household');
    fireEvent.press(screen.getByRole('radio', { name: 'Eli' }));
    pressButtons('Make Eli the admin');
    await advanceClock();

    expect(server.getWrites()).toMatchObject([
      { route: 'PUT /households/lindqvists/admin', body: { userId: 'eli' } },
    ]);
  });

  test('continues to the confirmation once another member is the admin', async () => {
    const { publishSnapshot } = await renderScreen(HouseholdScreen);
    pressButtons('Leave household');

    await publishSnapshot(NON_ADMIN_SNAPSHOT);

    expect(screen.getByText('Leave The Lindqvists?')).toBeOnTheScreen();
  });

  test('warns the last member that the household is deleted', async () => {
    await renderScreen(HouseholdScreen, {
      snapshot: createSnapshot({ members: [createMember()] }),
    });

    pressButtons('Leave household');

    expect(screen.getByText(/the household is deleted with its dogs/)).toBeOnTheScreen();
  });
});

test('shows the time of the last sync while offline', async () => {
  await renderScreen(HouseholdScreen, { isOffline: true });

  expect(screen.getByText(/Last updated 7:42/)).toBeOnTheScreen();
});
