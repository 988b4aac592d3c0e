import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "./EmptyState";
import { useStyles } from "./ErrorBoundary.styles";

type ErrorBoundaryProps = { children: ReactNode };

/** Replaces a tree that threw while rendering with a screen from which the user can retry. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Tessera couldn’t show this screen. Nothing you saved has been lost."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </View>
  );
}
