import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeImage from 'react-native-qrcode-svg';
import type { ThemeColors } from '../../constants/colors';
import { CARD_PADDING, RADIUS } from '../../constants/layout';
import { usePlatform } from '../../hooks/usePlatform';
import { useStyles } from '../../hooks/useTheme';
import { formatCode, type InvitationKind } from '../../utils/codes';
import { Button } from '../Button/Button';
import { IconButton } from '../IconButton/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

const TITLES: Record<InvitationKind, string> = {
  circle: 'Invite a neighbor',
  household: 'Invite someone at home',
};

interface InviteCardProps {
  kind: InvitationKind;
  /** A Household or a Circle. The card renders only for a viewer who was sent its invite code. */
  group: { name: string; inviteCode?: string; inviteUrl?: string };
}

function formatInvitationSentence(kind: InvitationKind, groupName: string): string {
  return kind === 'circle'
    ? `Hi neighbor! We take turns letting our dogs out, so they don’t set each other off. Join ${groupName} on Yardlight`
    : `Let’s keep track of our dogs together. Join ${groupName} on Yardlight`;
}

export function InviteCard({ kind, group: { name, inviteCode, inviteUrl } }: InviteCardProps) {
  const styles = useStyles(createStyles);
  const { share } = usePlatform();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  if (!inviteCode || !inviteUrl) {
    return null;
  }
  const formattedCode = formatCode(inviteCode);
  const invitation = `${formatInvitationSentence(kind, name)} with the code ${formattedCode}, or open ${inviteUrl}`;
  const closeQrCode = () => setIsQrCodeOpen(false);

  return (
    <View style={styles.card}>
      <View>
        <Text variant="caption" color="onPrimaryContainer">
          {TITLES[kind]}
        </Text>
        <Text selectable variant="heading" color="onPrimaryContainer" style={styles.code}>
          {formattedCode}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={QrCode}
          accessibilityLabel="Show QR code"
          onPress={() => setIsQrCodeOpen(true)}
        />
        <Button
          label="Share code"
          size="compact"
          onPress={() => share.shareText(invitation)}
          style={styles.shareButton}
        />
      </View>
      <Sheet
        visible={isQrCodeOpen}
        title={`Join ${name}`}
        message="They can scan this with their phone’s camera."
        onClose={closeQrCode}
        footer={<Button label="Done" onPress={closeQrCode} />}
      >
        <View accessible role="img" aria-label={`QR code for ${inviteUrl}`} style={styles.qrCode}>
          <QrCodeImage value={inviteUrl} size={240} quietZone={28} />
        </View>
        <Text selectable variant="title" align="center" style={styles.code}>
          {formattedCode}
        </Text>
      </Sheet>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 10,
      padding: CARD_PADDING,
      borderRadius: RADIUS.card,
      backgroundColor: colors.primaryContainer,
    },
    code: { letterSpacing: 1 },
    buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    shareButton: { flexGrow: 1, paddingHorizontal: 12 },
    qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.input },
  });
