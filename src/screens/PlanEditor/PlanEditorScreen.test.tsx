import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createNeighborPlan } from '../../../test/fixtures/planDetails';
import { createPlan, createUser } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pressControl } from '../../../test/userActions';
import { permissionRead } from '../../redux/slices/notificationsSlice';
import { PlanEditorScreen } from './PlanEditorScreen';

const CREATED = { status: 201, body: createPlan() };

async function renderEditor(params = {}, snapshotOverrides = {}, options = {}) {
  const fixture = await renderScreen(PlanEditorScreen, {
    params,
    snapshot: createSnapshot(snapshotOverrides),
    responses: { 'POST /plans': CREATED, 'PATCH /plans/plan-1': {}, 'DELETE /plans/plan-1': {} },
    ...options,
  });
  const getBodies = () =>
    fixture.server
      .getWrites()
      .filter(({ route }) => route.includes('/plans'))
      .map(({ body }) => body);
  return { ...fixture, getBodies };
}

describe('a new plan', () => {
  test('saves the prefilled values and leaves', async () => {
    const params = { dogId: 'olive', startTime: '18:30', durationMin: 25 };
    const { getBodies, getCurrentRoute } = await renderEditor(params);

    await pressControl('Save plan');

    expect(getBodies()).toEqual([{ id: expect.any(String), repeat: 'daily', ...params }]);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('saves the start from the time picker', async () => {
    const { getBodies, platform } = await renderEditor();
    await pressControl(/Start/);
    fireEvent(screen.UNSAFE_getByType(platform.TimePicker), 'confirm', '17:05');

    await pressControl('Save plan');

    expect(getBodies()).toMatchObject([{ startTime: '17:05' }]);
  });

  test('saves the date from the calendar', async () => {
    const { getBodies } = await renderEditor({ date: '2027-01-08' });
    await pressControl(/Date/);
    await pressControl('Next month');
    await pressControl('Tuesday, February 2', 'radio');

    await pressControl('Save plan');

    expect(getBodies()).toMatchObject([{ repeat: 'none', date: '2027-02-02' }]);
  });

  test('omits the date once the plan repeats', async () => {
    const { getBodies } = await renderEditor({ date: '2027-01-08' });
    await pressControl('Repeat');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'weekdays', 2);
    await pressControl('Done');

    await pressControl('Save plan');

    expect(getBodies().map(({ repeat, date }) => [repeat, date])).toEqual([
      ['weekdays', undefined],
    ]);
  });

  test('cannot be saved without a dog', async () => {
    await renderEditor();

    await pressControl('Biscuit', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a dog for this plan.');
    expect(screen.getByRole('button', { name: 'Save plan' })).toBeDisabled();
  });

  test('cannot be saved once its one-time start passes', async () => {
    const { advanceClock } = await renderEditor({ date: '2027-01-08', startTime: '07:42' });

    await advanceClock(60_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/That time has already passed/);
    expect(screen.getByRole('button', { name: 'Save plan' })).toBeDisabled();
  });

  test('asks before discarding changes', async () => {
    const { getCurrentRoute } = await renderEditor();
    await pressControl('Olive', 'checkbox');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });

  test('stays open when saving offline', async () => {
    await renderEditor({}, {}, { isOffline: true });

    await pressControl('Save plan');

    expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again');
  });

  test('leads to the dog editor when the household has no dog', async () => {
    const { getCurrentRoute } = await renderEditor({}, { dogs: [] });

    await pressControl('Add a dog');

    expect(getCurrentRoute().name).toBe('DogEditor');
  });
});

describe('when one of two dogs is at the plan limit', () => {
  async function savePartially() {
    const editor = await renderEditor();
    editor.server.setResponseOnce('POST /plans', CREATED);
    editor.server.setResponseOnce('POST /plans', createProblemResponse(409, 'plan_limit'));
    await pressControl('Olive', 'checkbox');
    await pressControl('Save plan');
    return { ...editor, planIds: editor.getBodies().map(({ id }) => id) };
  }

  test('names the dog and the limit', async () => {
    await savePartially();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Saved for Biscuit, but not for Olive. A dog can have up to 20 plans. Delete one first.',
    );
  });

  test('a retry repeats the plan ids', async () => {
    const { server, planIds } = await savePartially();

    await pressControl('Save plan');

    expect(server.getRequests('POST /plans').map(({ body }) => body.id)).toEqual([
      ...planIds,
      ...planIds,
    ]);
  });

  test('a retry applies a new start to the plan that was saved', async () => {
    const { server, platform, planIds } = await savePartially();
    await pressControl(/Start/);
    fireEvent(screen.UNSAFE_getByType(platform.TimePicker), 'confirm', '09:00');

    await pressControl('Save plan');

    expect(server.getRequests(`PATCH /plans/${planIds[0]}`)).toMatchObject([
      { body: { startTime: '09:00' } },
    ]);
  });

  test('a retry deletes the plan of a dog that is no longer chosen', async () => {
    const { server, planIds } = await savePartially();
    await pressControl('Biscuit', 'checkbox');

    await pressControl('Save plan');

    expect(server.getRequests(`DELETE /plans/${planIds[0]}`)).toHaveLength(1);
  });
});

describe('a plan that overlaps', () => {
  const renderOverlap = () => renderEditor({ durationMin: 20 }, { plans: [createNeighborPlan()] });

  test('shows the warning while editing', async () => {
    await renderOverlap();

    expect(screen.getByText('Overlaps with Rex')).toBeOnTheScreen();
    expect(screen.getByText('Planned 8:10–8:25 every day.')).toBeOnTheScreen();
  });

  test('is not saved before the confirmation', async () => {
    const { getBodies } = await renderOverlap();

    await pressControl('Save plan');

    expect(screen.getByText('Save with an overlap?')).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  test('is saved after the confirmation', async () => {
    const { getBodies } = await renderOverlap();
    await pressControl('Save plan');

    await pressControl('Save anyway');

    expect(getBodies()).toMatchObject([{ startTime: '08:00' }]);
  });

  test('needs no confirmation at a clear time', async () => {
    const { getBodies } = await renderOverlap();
    await pressControl('Start at 8:30');

    await pressControl('Save plan');

    expect(getBodies()).toMatchObject([{ startTime: '08:30' }]);
  });
});

describe('a saved plan', () => {
  const renderSavedPlan = () => renderEditor({ planId: 'plan-1' }, { plans: [createPlan()] });

  test('moves to another dog', async () => {
    const { server } = await renderSavedPlan();
    await pressControl('Olive', 'radio');

    await pressControl('Save plan');

    expect(server.getRequests('PATCH /plans/plan-1')).toMatchObject([
      { body: { dogId: 'olive', startTime: '08:00', durationMin: 20 } },
    ]);
  });

  test.each([
    ['still has it', {}],
    ['no longer has it', createProblemResponse(403, 'forbidden')],
  ])('is deleted after a confirmation when the server %s', async (_name, response) => {
    const { server, getCurrentRoute } = await renderSavedPlan();
    server.setResponse('DELETE /plans/plan-1', response);
    await pressControl('Delete plan');

    await pressControl('Delete');

    expect(server.getRequests('DELETE /plans/plan-1')).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('says when another member deletes it', async () => {
    const { publishSnapshot } = await renderSavedPlan();

    await publishSnapshot(createSnapshot());

    expect(screen.getByText(/Someone at home removed this plan/)).toBeOnTheScreen();
  });

  test('is created again when saved after another member deleted it', async () => {
    const { publishSnapshot, server } = await renderSavedPlan();
    await pressControl('Olive', 'radio');
    await publishSnapshot(createSnapshot());

    await pressControl('Save plan');

    expect(server.getRequests('POST /plans')).toMatchObject([
      { body: { dogId: 'olive', durationMin: 20 } },
    ]);
  });

  test('says so when it is gone before the editor opens', async () => {
    await renderEditor({ planId: 'plan-1' });

    expect(screen.getByText('This plan has been removed')).toBeOnTheScreen();
  });
});

test.each([
  [true, 'granted', 'We’ll remind you 5 minutes before.'],
  [false, 'granted', 'Your plan reminders are off.'],
  [true, 'denied', 'Allow notifications to get a reminder.'],
])(
  'the reminder note follows notifyPlans %s and permission %s',
  async (notifyPlans, permission, expected) => {
    await renderEditor(
      {},
      { user: createUser({ notifyPlans }) },
      { actions: [permissionRead(permission)] },
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
