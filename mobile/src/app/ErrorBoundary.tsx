import { Component, type ReactNode } from 'react';
import { commonStrings } from '../strings/common';
import { EmptyState } from '../ui/EmptyState';
import { removeAllSheets } from '../ui/sheet/sheetStore';

type State = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  /** A sheet that threw would throw again on retry. */
  override componentDidCatch(): void {
    removeAllSheets();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        message={commonStrings.unexpectedError}
        action={{ label: commonStrings.retry, onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
