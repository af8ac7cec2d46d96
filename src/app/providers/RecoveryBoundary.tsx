import {Component, type ComponentType, type ReactNode} from 'react';

export interface FallbackProps {
  onRetry: () => void;
}

interface RecoveryBoundaryProps {
  Fallback: ComponentType<FallbackProps>;
  children: ReactNode;
}

export class RecoveryBoundary extends Component<RecoveryBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({hasError: false})} /> : children;
  }
}
