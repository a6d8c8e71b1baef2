import { fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createDog, createNeighbor } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { DogEditorScreen } from './DogEditorScreen';

const RESPONSES = {
  'POST /dogs': ({ body }) => ({ status: 201, body: createDog(body) }),
  'PATCH /dogs/biscuit': ({ body }) => ({ body: createDog(body) }),
};

function renderEditor({ dogId, snapshot, isOffline } = {}) {
  return renderScreen(DogEditorScreen, {
    params: { dogId },
    responses: RESPONSES,
    snapshot,
    isOffline,
  });
}

describe('a new dog', () => {
  test('is created with the entered values', async () => {
    const { server } = await renderEditor();

    await fillField('Name', ' Pip ');
    fireEvent.press(screen.getByLabelText('pointed ears'));
    fireEvent.press(screen.getByLabelText('gray coat'));
    await pressControl('Save');

    expect(server.getWrites()).toMatchObject([
      {
        route: 'POST /dogs',
        body: { name: 'Pip', reactivity: 'medium', earShape: 'pointed', coat: 'gray' },
      },
    ]);
  });

  test('starts with a coat that no other dog has', async () => {
    await renderEditor();

    expect(screen.getByRole('radio', { name: 'brown coat' })).toBeChecked();
  });

  test('requires a name', async () => {
    const { server } = await renderEditor();

    await fillField('Name', '  ');
    await pressControl('Save');

    expect(screen.getByText('Enter your dog’s name')).toBeOnTheScreen();
    expect(server.getWrites()).toEqual([]);
  });

  test('replaces the editor with trigger setup when a neighbor’s dog is in range', async () => {
    const { server, navigation } = await renderEditor();

    await fillField('Name', 'Pip');
    await pressControl('Save');

    const dogId = server.getWrites()[0].body.id;
    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Previous' },
      { name: 'TriggerSetup', params: { dogId } },
    ]);
  });

  test('goes back when every neighbor is out of range', async () => {
    const snapshot = createSnapshot({ neighbors: [createNeighbor({ distanceBand: 'over500' })] });
    const { getCurrentRoute } = await renderEditor({ snapshot });

    await fillField('Name', 'Pip');
    await pressControl('Save');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('keeps its id across retries', async () => {
    const { server } = await renderEditor();
    server.setResponseOnce('POST /dogs', createProblemResponse(500, 'internal'));

    await fillField('Name', 'Pip');
    await pressControl('Save');
    await pressControl('Save');

    const [firstRequest, secondRequest] = server.getWrites();
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  test('is updated when a repeated create returns older values', async () => {
    const { server } = await renderEditor();
    server.setResponse('POST /dogs', ({ body }) => ({ body: createDog({ ...body, name: 'Pip' }) }));

    await fillField('Name', 'Pippa');
    await pressControl('Save');

    expect(server.getWrites()[1].body).toEqual({ name: 'Pippa' });
  });
});

describe('an existing dog', () => {
  test('sends only the edited fields, also after another member’s change', async () => {
    const { server, publishSnapshot } = await renderEditor({ dogId: 'biscuit' });
    await publishSnapshot(createSnapshot({ dogs: [createDog({ reactivity: 'high' })] }));

    await fillField('Notes', 'Shy');
    await pressControl('Save');

    expect(server.getWrites()[0].body).toEqual({ notes: 'Shy' });
  });

  test('closes without a request when nothing changed', async () => {
    const { server, getCurrentRoute } = await renderEditor({ dogId: 'biscuit' });

    await pressControl('Save');

    expect(getCurrentRoute().name).toBe('Previous');
    expect(server.getWrites()).toEqual([]);
  });

  test('rejects notes over 200 characters', async () => {
    const { server } = await renderEditor({ dogId: 'biscuit' });

    await fillField('Notes', 'a'.repeat(201));
    await pressControl('Save');

    expect(screen.getByText('201/200')).toBeOnTheScreen();
    expect(server.getWrites()).toEqual([]);
  });

  test('keeps the values after a failed save', async () => {
    await renderEditor({ dogId: 'biscuit', isOffline: true });

    await fillField('Name', 'Cookie');
    await pressControl('Save');

    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cookie');
  });

  test('asks before discarding changes', async () => {
    await renderEditor({ dogId: 'biscuit' });

    await fillField('Name', 'Cookie');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is archived after a confirmation', async () => {
    const { server } = await renderEditor({ dogId: 'biscuit' });

    await pressControl('Archive Biscuit');
    await pressControl('Archive');

    expect(server.getWrites()).toMatchObject([{ body: { archived: true } }]);
  });

  test('can be restored while archived', async () => {
    const snapshot = createSnapshot({ dogs: [createDog({ archived: true })] });
    const { server } = await renderEditor({ dogId: 'biscuit', snapshot });

    await pressControl('Restore Biscuit');

    expect(server.getWrites()).toMatchObject([{ body: { archived: false } }]);
  });
});

test('shows the time of the last sync while offline', async () => {
  await renderScreen(DogEditorScreen, { isOffline: true });

  expect(screen.getByText(/Last updated 7:42/)).toBeOnTheScreen();
});
