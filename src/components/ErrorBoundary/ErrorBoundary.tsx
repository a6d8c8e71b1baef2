import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          title="Something went wrong"
          message="Your taps are saved."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
