import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { Touchable } from '../Touchable/Touchable';

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value): void;
  /** Displays the current value, usually as a Row without onPress. */
  children: ReactNode;
}

/** Opens the platform's picker when its children are pressed. */
export function Select<Value extends string | number>(props: SelectProps<Value>) {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />;
}

function renderItems<Value extends string | number>(options: SelectProps<Value>['options']) {
  return options.map(option => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));
}

/** Android's picker opens its own dialog, so it lies transparently over the children. */
function DialogSelect<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  children,
}: SelectProps<Value>) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(_, index) => onChange(options[index].value)}
        style={styles.overlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

function WheelSelect<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  children,
}: SelectProps<Value>) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      <Sheet
        visible={isOpen}
        title={label}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <Picker
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index].value)}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
});
