import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Banner } from '../Banner/Banner';

interface ErrorBannerProps {
  /** Renders nothing without a message. */
  message: string | null | undefined;
  onRetry?(): void;
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps) {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <Banner tone="error" icon={CircleAlert} message={message} action={action} />;
}
