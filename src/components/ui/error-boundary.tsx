import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { LinkButton } from './button';
import { EmptyState } from './empty-state';
import { Stack } from './layout';

/** Replaces a subtree that failed to render with a message and a retry button. It needs no provider. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Stack grows justify="center" background="page">
        <EmptyState icon="alert-circle-outline" title={t('common:crash.title')} message={t('common:crash.message')}>
          <LinkButton label={t('common:retry')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Stack>
    );
  }
}
