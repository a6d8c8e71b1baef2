import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/ButtonRow/ButtonRow';
import { Card } from '../../../components/Card/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { InitialAvatar } from '../../../components/InitialAvatar/InitialAvatar';
import { Row } from '../../../components/Row/Row';
import { Text } from '../../../components/Text/Text';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../../../hooks/useTheme';
import { useWrite } from '../../../hooks/useWrite';
import type { Report } from '../../../types/api';
import { MINUTE_MS } from '../../../utils/duration';
import { formatMessageDay, getMessageContent } from '../../../utils/messageThread';
import { formatCount } from '../../../utils/text';
import { createDeleteConfirmation } from '../../../components/ConfirmSheet/messageConfirmations';
import { createStyles } from '../ReportsScreen.styles';

interface ReportCardProps {
  report: Report;
  onResolved(): Promise<void>;
}

export function ReportCard({ report, onResolved }: ReportCardProps) {
  const { message, isDirect, reportCount } = report;
  const styles = useStyles(createStyles);
  const { formatInstant } = useFormatTime();
  const now = useNow(MINUTE_MS);
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { senderName, text } = getMessageContent(message);
  const details = [
    message.fromHouseholdName,
    isDirect && 'Private message',
    `${formatMessageDay(message, now)}, ${formatInstant(message.createdAt)}`,
  ];

  function dismissReport() {
    runWrite(async api => {
      await api.dismissReport(message.id);
      await onResolved();
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <Row
          leading={<InitialAvatar name={senderName} />}
          title={senderName}
          badge={<Badge tone="neutral" icon={Flag} label={formatCount(reportCount, 'report')} />}
          subtitle={details.filter(Boolean).join(' · ')}
        />
        <View style={styles.quote}>
          <Text>{text}</Text>
        </View>
      </View>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        <Button
          label="Dismiss"
          variant="tonal"
          size="compact"
          isBusy={isBusy}
          onPress={dismissReport}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="destructiveText"
          size="compact"
          disabled={isBusy}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ButtonRow>
      {isConfirmingDeletion && (
        <ConfirmSheet
          {...createDeleteConfirmation(message)}
          onSuccess={onResolved}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}
