import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { AppErrorState } from './AppErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a rendering error, which React has already logged. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <AppErrorState
        icon="car-wrench"
        title={t('renderError.title')}
        message={t('renderError.message')}
        action={{
          label: t('renderError.action'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
