import { ErrorBoundary } from 'react-error-boundary';
import ErrorView from './ErrorView';

function ErrorFallback({ resetErrorBoundary }) {
  return <ErrorView onRetry={resetErrorBoundary} />;
}

/** Shows ErrorView when a child throws while rendering. It needs no provider above it. */
export default function AppErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
