import { Component, type ReactNode } from "react";

import RecoveryScreen from "@/screens/RecoveryScreen";

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
