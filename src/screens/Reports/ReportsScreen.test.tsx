import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/fakes/fakeServer';
import { createCircle, createMessage } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { ReportsScreen } from './ReportsScreen';

const LIST_REPORTS = 'GET /circles/alder-street/reports';
const ONE_REPORT = { body: { items: [{ message: createMessage(), reportCount: 2 }] } };

const renderReports = (response, snapshot = createSnapshot()) =>
  renderScreen(ReportsScreen, {
    params: { circleId: 'alder-street' },
    responses: { [LIST_REPORTS]: response },
    snapshot,
  });

test('shows a skeleton while loading', async () => {
  await renderReports(createDeferred().promise);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const { server, advanceClock } = await renderReports({ status: 503 });
  server.setResponse(LIST_REPORTS, ONE_REPORT);

  fireEvent.press(screen.getByText('Try again'));
  await advanceClock();

  expect(screen.getByText('2 reports')).toBeOnTheScreen();
});

test('labels the report of a direct message as private', async () => {
  await renderReports({
    body: { items: [{ message: createMessage(), isDirect: true, reportCount: 1 }] },
  });

  expect(screen.getByText(/Private message/)).toBeOnTheScreen();
});

test('shows the empty state after the last report is dismissed', async () => {
  const { server, advanceClock } = await renderReports(ONE_REPORT);
  server.setResponse('DELETE /messages/message-1/report', {});
  server.setResponse(LIST_REPORTS, { body: { items: [] } });

  fireEvent.press(screen.getByText('Dismiss'));
  await advanceClock();

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('shows the error when dismissing fails', async () => {
  const { advanceClock } = await renderReports(ONE_REPORT);

  fireEvent.press(screen.getByText('Dismiss'));
  await advanceClock();

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
});

test('requests nothing for a household that is not the organizer', async () => {
  const circles = [createCircle({ organizerHouseholdId: 'okafors' })];
  const { server } = await renderReports(ONE_REPORT, createSnapshot({ circles }));

  expect(screen.getByText('Only the organizer sees reports')).toBeOnTheScreen();
  expect(server.getRequests(LIST_REPORTS)).toEqual([]);
});
