import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCircle,
  createHousehold,
  createMessage,
  createNeighbor,
  createNeighborOutState,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pressTexts, pullToRefresh } from '../../../test/userActions';
import { MINUTE_MS } from '../../utils/duration';
import { CircleScreen } from './CircleScreen';

const MEMBER_CIRCLE = createCircle({
  organizerHouseholdId: 'okafors',
  inviteCode: undefined,
  inviteUrl: undefined,
});
const DISTANT_NEIGHBOR = createNeighbor({ distanceBand: 'over500' });
const CORNER_HOUSE = createNeighbor({ id: 'corner', name: 'Corner House', dogs: [] });
const LIST_REPORTS = 'GET /circles/alder-street/reports';
const ONE_REPORT = { body: { items: [{ message: createMessage(), reportCount: 2 }] } };

const renderCircle = (overrides = {}, options = {}) =>
  renderScreen(CircleScreen, { snapshot: createSnapshot(overrides), ...options });

describe('states', () => {
  test('offers to join when there is no circle', async () => {
    const { getCurrentRoute } = await renderCircle({ circles: [], neighbors: [] });

    pressTexts('Enter a code');

    expect(getCurrentRoute()).toMatchObject({ name: 'AddCircle', params: { mode: 'join' } });
  });

  test('lists the own household when no neighbor has joined', async () => {
    await renderCircle({ circles: [createCircle({ householdIds: ['lindqvists'] })] });

    expect(screen.getByText('No neighbors yet')).toBeOnTheScreen();
    expect(screen.getByText('The Lindqvists')).toBeOnTheScreen();
  });

  test('replaces the invitation with an explanation at 50 households', async () => {
    const householdIds = Array.from({ length: 50 }, (_, index) => `household-${index}`);
    await renderCircle({ circles: [createCircle({ householdIds })] });

    expect(screen.getByText(/This circle is full/)).toBeOnTheScreen();
    expect(screen.queryByText('Share code')).toBeNull();
  });

  test('shows a neighbor’s dog going out', async () => {
    const { publishSnapshot } = await renderCircle();

    await publishSnapshot(createSnapshot({ dogStates: [createNeighborOutState()] }));

    expect(screen.getByText('Out · 6 min')).toBeOnTheScreen();
  });

  test('links the admin to the home pin when every neighbor is over 500 m away', async () => {
    const { getCurrentRoute } = await renderCircle({ neighbors: [DISTANT_NEIGHBOR] });

    pressTexts('Check pin');

    expect(getCurrentRoute().name).toBe('HouseholdEditor');
  });

  test('refers other members to the admin about the home pin', async () => {
    await renderCircle({
      neighbors: [DISTANT_NEIGHBOR],
      household: createHousehold({ adminUserId: 'sam' }),
    });

    expect(screen.getByText(/Ask your household’s admin/)).toBeOnTheScreen();
  });

  test('shows the time of the last update while offline', async () => {
    await renderCircle({}, { isOffline: true });

    expect(screen.getByText(/Last updated 7:42/)).toBeOnTheScreen();
  });
});

describe('trigger links', () => {
  test('labels a conflict without an own link as "May bark"', async () => {
    await renderCircle({ triggerLinks: [] });

    expect(screen.getByText('Inside · May bark')).toBeOnTheScreen();
  });

  test('deletes a link when its checkbox is cleared', async () => {
    const { server, advanceClock } = await renderCircle();
    pressTexts('Inside · Biscuit reacts to Rex');

    fireEvent.press(screen.getByLabelText('Biscuit reacts to Rex'));
    await advanceClock();

    expect(server.getWrites()).toMatchObject([{ route: 'DELETE /trigger-links/link-1' }]);
  });

  test('reverts the checkbox and shows the error when saving fails', async () => {
    const { advanceClock } = await renderCircle();
    pressTexts('Rex');

    fireEvent.press(screen.getByLabelText('Olive reacts to Rex'));
    await advanceClock();

    expect(screen.getByLabelText('Olive reacts to Rex')).not.toBeChecked();
    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  });
});

describe('management', () => {
  test('offers no removal to a household that is not the organizer', async () => {
    await renderCircle({ circles: [MEMBER_CIRCLE] });

    fireEvent.press(screen.getByLabelText('Options for The Okafors'));

    expect(screen.getByText('Send a message')).toBeOnTheScreen();
    expect(screen.queryByText('Remove from circle')).toBeNull();
  });

  test('tells the organizer about reported messages', async () => {
    await renderCircle({}, { responses: { [LIST_REPORTS]: ONE_REPORT } });

    expect(screen.getByText('1 reported message')).toBeOnTheScreen();
  });

  test('shows a new report within a minute while the screen stays open', async () => {
    const { server, advanceClock } = await renderCircle();
    server.setResponse(LIST_REPORTS, ONE_REPORT);

    await advanceClock(MINUTE_MS);
    await advanceClock();

    expect(screen.getByText('1 reported message')).toBeOnTheScreen();
  });

  test('shows a new report after pull to refresh', async () => {
    const { server } = await renderCircle();
    server.setResponse(LIST_REPORTS, ONE_REPORT);

    await pullToRefresh();

    expect(screen.getByText('1 reported message')).toBeOnTheScreen();
  });

  test('names the longest-standing household as the next organizer', async () => {
    await renderCircle({
      circles: [createCircle({ householdIds: ['lindqvists', 'corner', 'okafors'] })],
      neighbors: [createNeighbor(), CORNER_HOUSE],
    });
    pressTexts('Alder Street');

    pressTexts('Leave circle');

    expect(screen.getByText(/Corner House will become the organizer/)).toBeOnTheScreen();
  });

  test('warns the last household that leaving deletes the circle', async () => {
    await renderCircle({ circles: [createCircle({ householdIds: ['lindqvists'] })] });
    pressTexts('Alder Street');

    pressTexts('Leave circle');

    expect(screen.getByText(/the circle and its messages will be deleted/)).toBeOnTheScreen();
  });

  test('keeps the typed name when renaming fails', async () => {
    const { advanceClock } = await renderCircle();
    pressTexts('Alder Street');
    pressTexts('Rename circle');
    fireEvent.changeText(screen.getByLabelText('Circle name'), 'Alder Loop');

    pressTexts('Save name');
    await advanceClock();

    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Alder Loop')).toBeOnTheScreen();
  });

  test('explains the limit instead of offering a sixth circle', async () => {
    await renderCircle({
      circles: [1, 2, 3, 4, 5].map(index => createCircle({ id: `circle-${index}` })),
    });

    pressTexts('Manage circles');

    expect(screen.getByText(/up to 5 circles/)).toBeOnTheScreen();
    expect(screen.queryByText('Create a circle')).toBeNull();
  });

  test('closes the sheet when it opens another screen', async () => {
    await renderCircle();
    pressTexts('Manage circles');

    pressTexts('Create a circle');

    expect(screen.queryByText('Your circles', { includeHiddenElements: true })).toBeNull();
  });
});
