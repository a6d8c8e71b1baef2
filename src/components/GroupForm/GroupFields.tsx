import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { CIRCLE_NAME_FIELD_PROPS, HOUSEHOLD_NAME_FIELD_PROPS } from '../../constants/formFields';
import { RADIUS } from '../../constants/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useStyles } from '../../hooks/useTheme';
import { formatCode, INVITE_CODE_LENGTHS, type InvitationKind } from '../../utils/codes';
import { createInviteCodeRules } from '../../utils/formRules';
import { parseInvitation } from '../../utils/parseInvitation';
import { RadioRow } from '../RadioRow/RadioRow';
import { TextField } from '../TextField/TextField';
import type { GroupFormMode, GroupFormValues } from './useGroupForm';

const MODES = [
  { mode: 'create', icon: Plus },
  { mode: 'join', icon: KeyRound },
] as const;

const CONTENT = {
  household: {
    create: { title: 'Create a household', subtitle: 'You’re the first one here' },
    join: { title: 'Join a household', subtitle: 'With a code from home' },
    nameField: HOUSEHOLD_NAME_FIELD_PROPS,
    codeLabel: 'Household code',
  },
  circle: {
    create: { title: 'Create a circle', subtitle: 'Then invite neighbors' },
    join: { title: 'Join a circle', subtitle: 'With a neighbor’s code' },
    nameField: CIRCLE_NAME_FIELD_PROPS,
    codeLabel: 'Circle code',
  },
};

interface GroupFieldsProps {
  kind: InvitationKind;
  form: UseFormReturn<GroupFormValues>;
  /** Called when the mode or the code changes, which makes a request's error obsolete. */
  onEdit(): void;
  onSubmit(): void;
}

/** The choice between creating and joining, and the one field that the choice needs. */
export function GroupFields({ kind, form, onEdit, onSubmit }: GroupFieldsProps) {
  const styles = useStyles(createStyles);
  const { control, getValues, setValue } = form;
  const mode = useWatch({ control, name: 'mode' });
  const isKeyboardVisible = useIsKeyboardVisible();
  const content = CONTENT[kind];

  function selectMode(selectedMode: GroupFormMode) {
    onEdit();
    setValue('mode', selectedMode);
  }

  function handleCodeChange() {
    onEdit();
    const invitation = parseInvitation(getValues('code'));
    if (invitation) {
      setValue('code', formatCode(invitation.code));
    }
  }

  return (
    <>
      {/* On a small phone, the options would push the field under the keyboard. */}
      {!isKeyboardVisible && (
        <View role="radiogroup" aria-label="Create or join" style={styles.options}>
          {MODES.map(option => (
            <RadioRow
              key={option.mode}
              {...content[option.mode]}
              icon={option.icon}
              isSelected={option.mode === mode}
              onPress={() => selectMode(option.mode)}
              style={[styles.option, option.mode === mode && styles.selectedOption]}
            />
          ))}
        </View>
      )}
      {mode === 'create' && (
        <TextField
          {...content.nameField}
          control={control}
          name="name"

          returnKeyType="go"
          onSubmitEditing={() => onSubmit()}
        />
      )}
      {mode === 'join' && (
        <TextField
          control={control}
          name="code"
          label={content.codeLabel}
          hint={`${INVITE_CODE_LENGTHS[kind]} characters`}
          placeholder="Type it, or paste the invitation"
          rules={{ ...createInviteCodeRules(kind), onChange: handleCodeChange }}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => onSubmit()}
        />
      )}
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    options: { gap: 8, paddingBottom: 4 },
    option: {
      paddingHorizontal: 14,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.primary },
  });
