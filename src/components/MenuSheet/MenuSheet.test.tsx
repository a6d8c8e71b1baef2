import { fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { renderScreen } from '../../../test/renderScreen';
import { MenuSheet } from './MenuSheet';

async function openConfirmation(onConfirm) {
  const onClose = jest.fn();
  const confirmation = {
    title: 'Delete it?',
    message: 'It is lost.',
    confirmLabel: 'Yes',
    onConfirm,
  };
  const items = [{ label: 'Delete', icon: Trash, confirmation }];
  const { advanceClock } = await renderScreen(() => (
    <MenuSheet title="Plan" items={items} onClose={onClose} />
  ));
  fireEvent.press(screen.getByText('Delete'));
  return { onClose, advanceClock };
}

test('asks before running an item that has a confirmation', async () => {
  const onConfirm = jest.fn();
  await openConfirmation(onConfirm);

  expect(screen.getByText('It is lost.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('closes after the confirmed action succeeds', async () => {
  const { onClose, advanceClock } = await openConfirmation(async () => {});

  fireEvent.press(screen.getByText('Yes'));
  await advanceClock();

  expect(onClose).toHaveBeenCalled();
});

test('stays open with the error after the confirmed action fails', async () => {
  const { onClose, advanceClock } = await openConfirmation(api => api.deletePlan('plan-id'));

  fireEvent.press(screen.getByText('Yes'));
  await advanceClock();

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
