import { useAnnouncement } from '../hooks/useAnnouncement';
import { ThemedText } from './ThemedText';

export function ResultCount({ text }) {
  useAnnouncement(text);
  return (
    <ThemedText variant="secondary" color="secondary">
      {text}
    </ThemedText>
  );
}
