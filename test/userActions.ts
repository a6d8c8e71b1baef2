import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceClock } from './createTestRuntime';

/** Presses the last match, which is the topmost, and waits for the requests that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = screen.getAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(controls[controls.length - 1]);
    await advanceClock();
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(() => advanceClock());
}

export async function pullToRefresh(): Promise<void> {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await act(() => advanceClock());
}

/** Presses the buttons in order, without waiting for their requests. */
export function pressButtons(...names: (string | RegExp)[]): void {
  names.forEach(name => fireEvent.press(screen.getByRole('button', { name })));
}

/** Like pressButtons, but matches a part of a control by its visible text. */
export function pressTexts(...texts: string[]): void {
  texts.forEach(text => fireEvent.press(screen.getByText(text)));
}
