import CloudOff from 'lucide-react-native/icons/cloud-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner/Banner';
import { CharacterCounter } from '../../../components/CharacterCounter/CharacterCounter';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { IconButton } from '../../../components/IconButton/IconButton';
import { useLastUpdatedTime } from '../../../hooks/useLastUpdatedTime';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOffline } from '../../../redux/selectors/connection';
import type { Circle } from '../../../types/api';
import { INPUT_LIMITS } from '../../../types/limits.generated';
import { countCharacters } from '../../../utils/text';
import { createStyles } from '../MessagesScreen.styles';
import type { Draft } from '../useDraft';
import { useSendDraft } from '../useSendDraft';
import { RecipientPicker } from './RecipientPicker';
import { TemplateBar } from './TemplateBar';

const { maxLength } = INPUT_LIMITS.CreateMessageRequest.text;

interface ComposerProps {
  circle: Circle;
  draft: Draft;
  onSent(): void;
}

export function Composer({ circle, draft, onSent }: ComposerProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const { sendDraft, isSending, errorMessage } = useSendDraft(circle.id, draft, onSent);
  const { text, recipientId } = draft;
  const isDirect = recipientId !== undefined;
  const hasRecipientLeft = isDirect && !circle.householdIds.includes(recipientId);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > maxLength;

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom }]}>
      {isOffline ? <OfflineNotice /> : <ErrorBanner message={errorMessage} />}
      {hasRecipientLeft && (
        <Banner
          tone="warning"
          icon={UserRoundMinus}
          message="That household is no longer in this circle. Choose who gets your message."
        />
      )}
      <TemplateBar draft={draft} />
      <View style={styles.inputLine}>
        <TextInput
          aria-label="Message"
          placeholder={isDirect ? 'Write a private message' : 'Write a short message'}
          multiline
          value={text}
          onChangeText={draft.setText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, isTooLong && styles.invalidInput]}
        />
        {isSending ? (
          <ActivityIndicator
            aria-label="Sending"
            color={colors.primary}
            style={styles.sendProgress}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={SendHorizontal}
            accessibilityLabel="Send"
            disabled={isOffline || hasRecipientLeft || characterCount === 0 || isTooLong}
            onPress={sendDraft}
          />
        )}
      </View>
      <View style={styles.recipientLine}>
        <RecipientPicker
          circle={circle}
          recipientId={recipientId}
          onChange={draft.changeRecipient}
        />
        <CharacterCounter text={text} maxLength={maxLength} />
      </View>
    </View>
  );
}

function OfflineNotice() {
  const lastUpdatedTime = useLastUpdatedTime();
  const status = lastUpdatedTime ? `Offline · Last updated ${lastUpdatedTime}` : 'Offline';
  return <Banner tone="neutral" icon={CloudOff} message={`${status}\nReconnect to send`} />;
}
