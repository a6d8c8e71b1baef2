import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/renderScreen';
import { pressControl } from '../../../test/userActions';
import { Sheet } from './Sheet';

function ClosableSheet(props) {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />;
}

function SiblingSheets() {
  return (
    <>
      <ClosableSheet title="First" />
      <ClosableSheet title="Second" />
    </>
  );
}

test('holds a sheet back while an earlier one is open', async () => {
  await renderScreen(SiblingSheets);

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('presents the next sheet after the earlier one is dismissed', async () => {
  const { advanceClock } = await renderScreen(SiblingSheets);

  await pressControl('Close');
  await advanceClock(400);

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('presents a nested sheet at once', async () => {
  await renderScreen(() => (
    <ClosableSheet title="Outer">
      <ClosableSheet title="Inner" />
    </ClosableSheet>
  ));

  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

test('closes when another screen opens', async () => {
  const onClose = jest.fn();
  const { navigation } = await renderScreen(() => <Sheet title="Plan" onClose={onClose} />);

  await act(async () => navigation.navigate('Messages'));

  expect(onClose).toHaveBeenCalled();
});
