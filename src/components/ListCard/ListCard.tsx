import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { useStyles } from '../../hooks/useTheme';
import { Card } from '../Card/Card';
import { Divider } from '../Divider/Divider';

interface ListCardProps {
  children: ReactNode;
  /** Recessed instead of raised, for use on a sheet. */
  isInset?: boolean;
}

/** A card of rows with dividers between them. */
export function ListCard({ children, isInset = false }: ListCardProps) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, isInset && styles.inset]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 2 },
    inset: { backgroundColor: colors.background, boxShadow: 'none' },
  });
