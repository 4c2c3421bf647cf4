import {
  Component,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import { RecoveryPage } from './RecoveryPage';

function CrashPage(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <RecoveryPage>
      <EmptyState
        icon="error-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.restart'), onPress: system.restartApp }}
      />
    </RecoveryPage>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

class RenderErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? <CrashPage /> : this.props.children;
  }
}

/** Shows the crash page after an error in rendering, in a handler or in a timer. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { system } = useServices();
  const [hasError, setHasError] = useState(false);
  useEffect(
    () => system.addFatalErrorListener(() => setHasError(true)),
    [system],
  );
  return hasError ? (
    <CrashPage />
  ) : (
    <RenderErrorBoundary>{children}</RenderErrorBoundary>
  );
}
