import { render, screen } from '@testing-library/react-native';
import Zap from 'lucide-react-native/icons/zap';
import { setWindow } from '../../../test/setWindow';
import { Banner } from './Banner';

test.each([
  ['Biscuit and Rex overlap', 1, 140],
  ['Notifications are off, so nearby alerts will not arrive.', 1, 190],
  ['Biscuit and Rex overlap', 2, 280],
])(
  '"%s" at fontScale %d reserves %d points before the action',
  (message, fontScale, expectedWidth) => {
    setWindow({ width: 320, fontScale });

    render(<Banner tone="warning" icon={Zap} message={message} />);

    expect(screen.getByTestId('banner-summary')).toHaveStyle({ flexBasis: expectedWidth });
  },
);
