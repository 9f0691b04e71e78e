import { Component } from "react";
import { reportError } from "../../utils/errors";
import EmptyState from "../common/EmptyState";
import PillButton from "../common/PillButton";
import BrandScreen from "./BrandScreen";

/** Reports an error thrown during rendering, and shows a message with a retry button. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    reportError(error, "render");
  }

  render() {
    const { onLeave, children } = this.props;
    if (!this.state.hasError) return children;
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
            onPress={() => this.setState({ hasError: false })}
          />
          {onLeave && (
            <PillButton label="Go back" kind="outline" onPress={onLeave} />
          )}
        </EmptyState>
      </BrandScreen>
    );
  }
}

export default ErrorBoundary;
