import {Component} from 'react';

/** Shows `renderFallback(onRetry)` after a render error. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  handleRetry = () => this.setState({hasError: false});

  render() {
    return this.state.hasError
      ? this.props.renderFallback(this.handleRetry)
      : this.props.children;
  }
}

export default ErrorBoundary;
