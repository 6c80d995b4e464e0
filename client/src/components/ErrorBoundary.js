import { Component } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { SPACING } from '../styles/tokens';
import { MessageView } from './MessageView';

/** "Try again" mounts `children` afresh, which reopens the app on its first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorView onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorView({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MessageView
        scene="blowhole"
        title="Something went wrong"
        text="Your group, trip and saved places are still on this phone."
        actionLabel="Try again"
        onAction={onRetry}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: colors.background },
}));
