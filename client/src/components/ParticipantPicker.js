import { StyleSheet, View } from 'react-native';
import { useGroupStore, useShowToast } from '../hooks/useStores';
import { SPACING } from '../styles/tokens';
import { LeftOutNotice } from './LeftOutNotice';
import { MemberToggles } from './MemberToggles';
import { ThemedText } from './ThemedText';

/** "Who's going": leaves members out of every result and total. */
export function ParticipantPicker() {
  const { members, excludedIds, setExcludedIds } = useGroupStore();
  const showToast = useShowToast();
  if (members.length < 2) return null;

  function handleChange(nextIds) {
    if (nextIds.length < members.length) setExcludedIds(nextIds);
    else showToast({ message: 'At least one person has to go.', isError: true });
  }

  return (
    <View style={styles.picker}>
      <ThemedText variant="secondary" color="secondary">
        <ThemedText variant="secondary" weight="bold">
          Who’s going?
        </ThemedText>
        {' Tap a person to leave them out.'}
      </ThemedText>
      <MemberToggles members={members} excludedIds={excludedIds} onChange={handleChange} />
      <LeftOutNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
});
