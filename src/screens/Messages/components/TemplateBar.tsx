import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectActiveDogs } from '../../../redux/selectors/household';
import { listTemplateMessages, type TemplateMessage } from '../../../utils/messageTemplates';
import { createStyles } from '../MessagesScreen.styles';

interface TemplateBarProps {
  isDirect: boolean;
  disabled: boolean;
  onSelect(message: TemplateMessage): void;
}

export function TemplateBar({ isDirect, disabled, onSelect }: TemplateBarProps) {
  const styles = useStyles(createStyles);
  const dogNames = useAppSelector(selectActiveDogs).map(dog => dog.name);
  return (
    <ScrollView
      horizontal
      scrollEnabled={!disabled}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.templates}
      contentContainerStyle={styles.templatesContent}
    >
      {listTemplateMessages(dogNames, isDirect).map(message => (
        <Button
          key={message.text}
          label={message.text}
          variant="tonal"
          size="compact"
          disabled={disabled}
          onPress={() => onSelect(message)}
        />
      ))}
    </ScrollView>
  );
}
