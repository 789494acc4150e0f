import { Component, type ReactNode } from "react";

import { AuthLayout } from "@/components/account/AuthLayout";
import { Button } from "@/components/ui";

interface ErrorBoundaryState {
  hasError: boolean;
}

/**
 * Replaces a screen that failed to render. The runtime lives outside React, so the database and
 * the sync queue keep running, and "Reopen" only mounts the screens again.
 */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <AuthLayout
        icon="construct-outline"
        title="Something went wrong"
        subtitle="Your saved work is safe on this phone and keeps syncing."
      >
        <Button
          label="Reopen Torquemark"
          icon="refresh"
          onPress={() => this.setState({ hasError: false })}
        />
      </AuthLayout>
    );
  }
}
