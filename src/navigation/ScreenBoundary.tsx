// Catches a screen that throws, so that the rest of the app carries on.

import { Component, type PropsWithChildren, type ReactNode } from 'react';
import ScreenFault from './ScreenFault';

interface State {
  hasFailed: boolean;
}

export default class ScreenBoundary extends Component<
  PropsWithChildren,
  State
> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <ScreenFault onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
