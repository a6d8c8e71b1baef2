import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectTemplateMessages } from '../../../redux/selectors/messages';
import { insertTemplate } from '../../../utils/messageTemplates';
import { createStyles } from '../MessagesScreen.styles';
import type { Draft } from '../useDraft';

/** A template only fills the draft: sending on an accidental press would notify a whole circle. */
export function TemplateBar({ draft }: { draft: Draft }) {
  const styles = useStyles(createStyles);
  const messages = useAppSelector(state => selectTemplateMessages(state, draft.recipientId));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.templates}
      contentContainerStyle={styles.templatesContent}
    >
      {messages.map(({ text }) => (
        <Button
          key={text}
          label={text}
          variant="tonal"
          size="compact"
          onPress={() => draft.setText(insertTemplate(draft.text, text, messages))}
        />
      ))}
    </ScrollView>
  );
}
