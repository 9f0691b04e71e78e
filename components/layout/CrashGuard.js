import { Component } from "react";
import EmptyState from "../common/EmptyState";
import PillButton from "../common/PillButton";
import BrandScreen from "./BrandScreen";

/** Turns an error thrown while drawing into a plain message and a way on. */
class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { onLeave, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <BrandScreen>
        <EmptyState
          icon="warning-outline"
          tone="caution"
          title="Something went wrong"
          text="This screen couldn’t be shown. Your drafts are safe."
        >
          <PillButton
            label="Try again"
            onPress={() => this.setState({ crashed: false })}
          />
          {onLeave && (
            <PillButton label="Go back" kind="outline" onPress={onLeave} />
          )}
        </EmptyState>
      </BrandScreen>
    );
  }
}

export default CrashGuard;
