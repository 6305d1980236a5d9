import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
