import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred, createProblemResponse } from '../../../test/fakes/fakeServer';
import { createCircle, createMessage } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pressControl } from '../../../test/userActions';
import { MessagesScreen } from './MessagesScreen';

const CREATE_MESSAGE = 'POST /circles/alder-street/messages';
const TO_OKAFORS = { toHouseholdId: 'okafors' };
const DIRECT_MESSAGE_SNAPSHOT = createSnapshot({
  messages: [createMessage({ toHouseholdId: 'lindqvists' })],
});

const getInput = () => screen.getByLabelText('Message');
const typeMessage = text => fireEvent.changeText(getInput(), text);

async function sendMessage(text) {
  typeMessage(text);
  await pressControl('Send');
}

async function chooseOkafors() {
  await pressControl('To: Everyone');
  await pressControl(/The Okafors/, 'radio');
}

async function renderComposer(options = {}) {
  const responses = { [CREATE_MESSAGE]: { status: 201, body: createMessage() } };
  const fixture = await renderScreen(MessagesScreen, { responses, ...options });
  return {
    ...fixture,
    getSentBodies: () => fixture.server.getRequests(CREATE_MESSAGE).map(({ body }) => body),
  };
}

describe('draft', () => {
  test('counts an emoji as one character', async () => {
    await renderComposer();

    typeMessage('🐕'.repeat(280));

    expect(screen.getByText('280/280')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeEnabled();
  });

  test('keeps only the text that was typed during a send', async () => {
    const response = createDeferred();
    const { advanceClock } = await renderComposer({
      responses: { [CREATE_MESSAGE]: response.promise },
    });
    await sendMessage('Hello');
    typeMessage('Hello One more thing');

    response.resolve({ body: createMessage() });
    await advanceClock();

    expect(getInput()).toHaveDisplayValue('One more thing');
  });

  test('moves to a new recipient', async () => {
    await renderComposer();
    typeMessage('Hello');

    await chooseOkafors();

    expect(getInput()).toHaveDisplayValue('Hello');
  });

  test('is cleared when its recipient was changed during the send', async () => {
    const response = createDeferred();
    const { advanceClock } = await renderComposer({
      responses: { [CREATE_MESSAGE]: response.promise },
    });
    await sendMessage('Hello');
    await chooseOkafors();

    response.resolve({ body: createMessage() });
    await advanceClock();

    expect(getInput()).toHaveDisplayValue('');
  });

  test('cannot be sent offline', async () => {
    await renderComposer({ isOffline: true });

    typeMessage('Hello');

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('is restored with its recipient after a restart', async () => {
    const { platform, advanceClock } = await renderComposer({ params: TO_OKAFORS });
    typeMessage('Between us');
    await advanceClock();
    screen.unmount();

    await renderComposer({ platform, isSignedIn: false });

    expect(getInput()).toHaveDisplayValue('Between us');
    expect(screen.getByText('To: The Okafors')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  test('fill the draft without sending it', async () => {
    const { getSentBodies } = await renderComposer();

    await pressControl('Thanks!');

    expect(getInput()).toHaveDisplayValue('Thanks!');
    expect(getSentBodies()).toEqual([]);
  });

  test('are sent with their template value', async () => {
    const { getSentBodies } = await renderComposer();
    await pressControl('Thanks!');

    await pressControl('Send');

    expect(getSentBodies()).toMatchObject([{ template: 'thanks', text: 'Thanks!' }]);
  });
});

describe('requests', () => {
  test('reuses the id when a failed send is retried', async () => {
    const { server, getSentBodies } = await renderComposer();
    server.setResponseOnce(CREATE_MESSAGE, { status: 504 });
    await sendMessage('Hello');

    await pressControl('Send');

    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody).toEqual({ id: firstBody.id, text: 'Hello' });
  });

  test('reuses the id when a failed send is retried after a restart', async () => {
    const firstLaunch = await renderComposer({ responses: { [CREATE_MESSAGE]: { status: 504 } } });
    await sendMessage('Hello');
    screen.unmount();
    const secondLaunch = await renderComposer({
      platform: firstLaunch.platform,
      isSignedIn: false,
    });

    await pressControl('Send');

    expect(secondLaunch.getSentBodies()).toEqual([firstLaunch.getSentBodies()[0]]);
  });

  test('uses a new id when a failed send is retried with another recipient', async () => {
    const { server, getSentBodies } = await renderComposer();
    server.setResponseOnce(CREATE_MESSAGE, { status: 504 });
    await sendMessage('Hello');
    await chooseOkafors();

    await pressControl('Send');

    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody.id).not.toBe(firstBody.id);
  });

  test('treats a failed send as sent once a sync returns its message', async () => {
    const { publishSnapshot, getSentBodies } = await renderComposer({
      responses: { [CREATE_MESSAGE]: { status: 504 } },
    });
    await sendMessage('Hello');

    await publishSnapshot(createSnapshot({ messages: [createMessage(getSentBodies()[0])] }));

    expect(getInput()).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('uses a new id when the same text is sent again', async () => {
    const { getSentBodies } = await renderComposer();
    await sendMessage('Thanks!');

    await sendMessage('Thanks!');

    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody.id).not.toBe(firstBody.id);
  });

  test('clears the circle after a 403', async () => {
    const { server } = await renderComposer();
    server.setResponse(CREATE_MESSAGE, createProblemResponse(403, 'forbidden'));
    server.setResponse('GET /sync', { status: 503 });

    await sendMessage('Thanks!');

    expect(screen.getByText('You’re no longer in this circle')).toBeOnTheScreen();
  });
});

describe('recipient', () => {
  test('opens a circle that includes toHouseholdId', async () => {
    const circles = [
      createCircle({ id: 'birch-lane', householdIds: ['lindqvists'] }),
      createCircle(),
    ];
    const { getSentBodies } = await renderComposer({
      snapshot: createSnapshot({ circles }),
      params: TO_OKAFORS,
    });

    await sendMessage('Hello');

    expect(getSentBodies()).toMatchObject([TO_OKAFORS]);
  });

  test('disables sending once the recipient has left the circle', async () => {
    const { publishSnapshot } = await renderComposer({ params: TO_OKAFORS });
    typeMessage('Between us');

    await publishSnapshot(
      createSnapshot({ circles: [createCircle({ householdIds: ['lindqvists'] })] }),
    );

    expect(screen.getByText('Choose a recipient')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('starts as the sender of an unread direct message', async () => {
    await renderComposer({ snapshot: DIRECT_MESSAGE_SNAPSHOT });

    expect(screen.getByText('To: The Okafors')).toBeOnTheScreen();
  });

  test('changes through the reply button of a direct message', async () => {
    const { publishSnapshot } = await renderComposer();
    await publishSnapshot(DIRECT_MESSAGE_SNAPSHOT);

    await pressControl('Reply privately to The Okafors');

    expect(screen.getByText('To: The Okafors')).toBeOnTheScreen();
  });
});
