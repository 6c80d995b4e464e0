import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Button } from './Button';
import { Card } from './Card';

/** Frames an inline calendar, which sends no event for its preselected day: Done accepts `date`. */
export function CalendarPanel({ date, onChange, onDismiss, children }) {
  function handleDone() {
    onChange(date);
    onDismiss();
  }

  return (
    <Card style={styles.panel}>
      {children}
      <Button label="Done" variant="subtle" onPress={handleDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
});
