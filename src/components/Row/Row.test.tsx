import { render, screen } from '@testing-library/react-native';
import { setWindow } from '../../../test/setWindow';
import { Row } from './Row';

function renderValue(fontScale) {
  setWindow({ width: 320, fontScale });
  render(<Row title="Appearance" value="System" />);
  return screen.getByText('System');
}

test('puts the value at the end of the row on a small phone', () => {
  expect(renderValue(1)).toHaveStyle({ textAlign: 'right' });
});

test('aligns the value with the title at 200% text', () => {
  expect(renderValue(2)).not.toHaveStyle({ textAlign: 'right' });
});
