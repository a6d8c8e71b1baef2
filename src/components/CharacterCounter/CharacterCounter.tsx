import { countCharacters } from '../../utils/text';
import { Text } from '../Text/Text';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: CharacterCounterProps) {
  const length = countCharacters(text);
  const isTooLong = length > maxLength;
  return (
    <Text
      variant={isTooLong ? 'label' : 'detail'}
      color={isTooLong ? 'error' : 'textMuted'}
    >{`${length}/${maxLength}`}</Text>
  );
}
