import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorBanner } from './ErrorBanner';

test('announces its message to VoiceOver', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  render(<ErrorBanner message="Incorrect code" />);

  expect(announce).toHaveBeenCalledWith('Incorrect code', { queue: true });
});
