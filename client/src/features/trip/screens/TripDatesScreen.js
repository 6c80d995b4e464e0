import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { TripDatesFields } from '../../../components/TripDatesFields';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useTripDraft } from '../../../hooks/useTripDraft';

export function TripDatesScreen() {
  const draft = useTripDraft();
  const { isSaving, submitForm } = useFormScreen({ hasChanges: draft.hasChanges });

  function handleSave() {
    if (draft.validateDraft()) submitForm(draft.writeDraft);
  }

  return (
    <StackScreen
      title="Trip Dates"
      footer={
        <Button label="Save dates" isBusy={isSaving} onPress={handleSave} style={styles.save} />
      }
    >
      <ScrollBody>
        <ScreenIntro
          title="When are you here?"
          text="We hide what is closed or doesn’t run while you’re on the island."
        />
        <TripDatesFields draft={draft} />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
