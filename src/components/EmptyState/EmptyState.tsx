import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button/Button';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { YardScene } from '../YardScene/YardScene';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, action, children }: EmptyStateProps) {
  return (
    <Card>
      <YardScene />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}
