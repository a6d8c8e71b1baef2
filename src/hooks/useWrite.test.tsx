import { useNavigation } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { createDeferred, createProblemResponse } from '../../test/fakes/fakeServer';
import { renderScreen } from '../../test/renderScreen';
import { useWrite } from './useWrite';

const DELETE_PLAN = 'DELETE /plans/plan-1';

function DeletePlanScreen({ route }) {
  const navigation = useNavigation();
  const { runWrite, isBusy, errorMessage } = useWrite();

  async function deletePlan() {
    const result = await runWrite(api => api.deletePlan(route.params.planId));
    if (result.ok) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Button title="Delete" disabled={isBusy} onPress={deletePlan} />
      <Text>{errorMessage}</Text>
    </>
  );
}

const renderWithResponse = response =>
  renderScreen(DeletePlanScreen, {
    params: { planId: 'plan-1' },
    responses: { [DELETE_PLAN]: response },
  });

test('stays busy until the sync after the write has finished', async () => {
  const { server, advanceClock, getCurrentRoute } = await renderWithResponse({});
  const syncResponse = createDeferred();
  server.setResponseOnce('GET /sync', syncResponse.promise);

  await userEvent.press(screen.getByRole('button'));
  await advanceClock();
  expect(screen.getByRole('button')).toBeDisabled();

  syncResponse.resolve({});
  await advanceClock();
  expect(getCurrentRoute().name).toBe('Previous');
});

test('succeeds when only the following sync fails', async () => {
  const { server, advanceClock, getCurrentRoute } = await renderWithResponse({});
  server.setResponse('GET /sync', { status: 503 });

  await userEvent.press(screen.getByRole('button'));
  await advanceClock();

  expect(getCurrentRoute().name).toBe('Previous');
});

test('gives the sentence for a refused write', async () => {
  await renderWithResponse(createProblemResponse(403, 'forbidden'));

  await userEvent.press(screen.getByRole('button'));

  expect(await screen.findByText('You no longer have access to this.')).toBeOnTheScreen();
});
