import { Component, type ReactElement, type ReactNode } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import type { CrashReporter } from "@/lib/ports/CrashReporter";
import { Button } from "@/lib/ui/Button";
import { EmptyState } from "@/lib/ui/EmptyState";
import { CenteredScreen } from "@/lib/ui/CenteredScreen";

type Props = { crashReporter: CrashReporter; children: ReactNode };
type State = { hasError: boolean };

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-circle"
        tone="caution"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </CenteredScreen>
  );
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
