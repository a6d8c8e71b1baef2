import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useWrite } from '../../../hooks/useWrite';
import type { UpdateUserRequest } from '../../../types/api';
import { settingSheetStyles as styles } from '../SettingsScreen.styles';

interface SettingSheetProps {
  title: string;
  message: string;
  /** What "Save" sends. */
  changes: UpdateUserRequest;
  /** Disables "Save" and says why. */
  validationMessage?: string;
  onClose(): void;
  children: ReactNode;
}

/** Edits one of the user's settings. It is open while mounted, and stays open after a failed save. */
export function SettingSheet({
  changes,
  validationMessage,
  children,
  ...sheetProps
}: SettingSheetProps) {
  const { runWrite, isBusy, errorMessage } = useWrite();

  async function saveChanges() {
    const result = await runWrite(api => api.updateUser(changes));
    if (result.ok) {
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner message={validationMessage ?? errorMessage} />
          <Button
            label="Save"
            isBusy={isBusy}
            disabled={validationMessage !== undefined}
            onPress={saveChanges}
          />
        </>
      }
    >
      {/* A time picker must not open during a save: iOS would dismiss only the inner Modal. */}
      <View style={[styles.fields, isBusy && styles.lockedFields]}>{children}</View>
    </Sheet>
  );
}
