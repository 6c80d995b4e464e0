import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useServices } from '../../../hooks/useServices';
import { useGroupStore, useUnitSystem } from '../../../hooks/useStores';
import { MemberFields } from '../components/MemberFields';
import { useFieldScroller } from '../hooks/useFieldScroller';
import { useMemberForm } from '../hooks/useMemberForm';

export function MemberFormScreen({ route }) {
  const { dialogs, ids } = useServices();
  const { members, saveMember, deleteMember } = useGroupStore();
  const [savedMember] = useState(() => members.find(({ id }) => id === route.params?.memberId));
  const [memberId] = useState(() => savedMember?.id ?? ids.createUuid());
  const form = useMemberForm(savedMember, useUnitSystem());
  const { isSaving, submitForm } = useFormScreen({ hasChanges: form.hasChanges });
  const { scrollRef, ...scroller } = useFieldScroller();

  function handleSave() {
    const [invalidField] = Object.keys(form.validateForm());
    if (invalidField) scroller.revealField(invalidField);
    else submitForm(() => saveMember({ id: memberId, ...form.member }));
  }

  async function handleRemove() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${savedMember.nickname}?`,
      message: 'Results and totals will no longer include them.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) submitForm(() => deleteMember(memberId));
  }

  return (
    <StackScreen
      title={savedMember ? 'Edit person' : 'Add a person'}
      subtitle="Never sent to us or to operators"
      footer={
        <Button label="Save person" isBusy={isSaving} onPress={handleSave} style={styles.save} />
      }
    >
      <ScrollBody ref={scrollRef}>
        <MemberFields form={form} scroller={scroller} />
        {savedMember && (
          <Button
            label="Remove from group"
            variant="danger"
            icon="trash-outline"
            onPress={handleRemove}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
