import { Component } from 'react';
import type { ReactNode } from 'react';

import type { CrashReporter } from '@/types/adapters';

import { CrashRecovery } from './CrashRecovery';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashRecovery onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
