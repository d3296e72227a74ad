import { Component } from 'react';
import { queryClient } from '../api/cache';

/** Shows `fallback`, if any, in place of children that fail to draw. React logs the error. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  // Cached data of an unexpected shape is the likeliest cause, and would fail again.
  retry = () => {
    queryClient.resetQueries();
    this.setState({ failed: false });
  };

  render() {
    const { children, fallback: Fallback } = this.props;
    if (!this.state.failed) return children;
    return Fallback ? <Fallback onRetry={this.retry} /> : null;
  }
}
