import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred, createProblemResponse } from '../../../test/fakes/fakeServer';
import { createCircle, createMessage } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { MessagesScreen } from './MessagesScreen';

const CREATE_MESSAGE = 'POST /circles/alder-street/messages';
const TO_OKAFORS = { toHouseholdId: 'okafors' };
const DIRECT_MESSAGE_SNAPSHOT = createSnapshot({
  messages: [createMessage({ toHouseholdId: 'lindqvists' })],
});

const getInput = () => screen.getByLabelText('Message');
const typeMessage = text => fireEvent.changeText(getInput(), text);

async function renderComposer(options = {}) {
  const responses = { [CREATE_MESSAGE]: { status: 201, body: createMessage() } };
  const fixture = await renderScreen(MessagesScreen, { responses, ...options });
  return {
    ...fixture,
    getSentBodies: () => fixture.server.getRequests(CREATE_MESSAGE).map(({ body }) => body),
    async pressButton(label) {
      fireEvent.press(screen.getByLabelText(label));
      await fixture.advanceClock();
    },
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
    const { pressButton, advanceClock } = await renderComposer({
      responses: { [CREATE_MESSAGE]: response.promise },
    });
    typeMessage('Hello');
    await pressButton('Send');
    typeMessage('Hello One more thing');

    response.resolve({ body: createMessage() });
    await advanceClock();

    expect(getInput()).toHaveDisplayValue('One more thing');
  });

  test('is kept when a template is sent', async () => {
    const { pressButton, getSentBodies } = await renderComposer();
    typeMessage('Hello');

    await pressButton('Thanks!');

    expect(getSentBodies()).toMatchObject([{ template: 'thanks', text: 'Thanks!' }]);
    expect(getInput()).toHaveDisplayValue('Hello');
  });

  test('cannot be sent offline', async () => {
    await renderComposer({ isOffline: true });

    typeMessage('Hello');

    expect(screen.getByLabelText('Send')).toBeDisabled();
    expect(screen.getByLabelText('Thanks!')).toBeDisabled();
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

describe('requests', () => {
  test('reuses the id when a failed send is retried', async () => {
    const { server, pressButton, getSentBodies } = await renderComposer();
    server.setResponseOnce(CREATE_MESSAGE, { status: 504 });
    typeMessage('Hello');
    await pressButton('Send');

    await pressButton('Send');

    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody).toEqual({ id: firstBody.id, text: 'Hello' });
  });

  test('uses a new id when the same text is sent again', async () => {
    const { pressButton, getSentBodies } = await renderComposer();
    await pressButton('Thanks!');

    await pressButton('Thanks!');

    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody.id).not.toBe(firstBody.id);
  });

  test('clears the circle after a 403', async () => {
    const { server, pressButton } = await renderComposer();
    server.setResponse(CREATE_MESSAGE, createProblemResponse(403, 'forbidden'));
    server.setResponse('GET /sync', { status: 503 });

    await pressButton('Thanks!');

    expect(screen.getByText('You’re no longer in this circle')).toBeOnTheScreen();
  });
});

describe('recipient', () => {
  test('opens a circle that includes toHouseholdId', async () => {
    const circles = [
      createCircle({ id: 'birch-lane', householdIds: ['lindqvists'] }),
      createCircle(),
    ];
    const { pressButton, getSentBodies } = await renderComposer({
      snapshot: createSnapshot({ circles }),
      params: TO_OKAFORS,
    });

    await pressButton('Could you wait 10 minutes?');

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
    const { publishSnapshot, pressButton } = await renderComposer();
    await publishSnapshot(DIRECT_MESSAGE_SNAPSHOT);

    await pressButton('Reply privately to The Okafors');

    expect(screen.getByText('To: The Okafors')).toBeOnTheScreen();
  });
});
