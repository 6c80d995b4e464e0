import { Button } from '../../../components/Button';
import { FooterFigure } from '../../../components/FooterFigure';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScrollBody } from '../../../components/ScrollBody';
import { TripDatesFields } from '../../../components/TripDatesFields';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMatchesDuring } from '../../../hooks/useMatches';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTripDraft } from '../../../hooks/useTripDraft';
import { groupThousands } from '../../../utils/formatNumbers';
import { StepScreen } from '../components/StepScreen';

export function FamilyDatesScreen({ navigation }) {
  const draft = useTripDraft();
  const { places } = useMatchesDuring(draft.validTrip);
  const runAction = useRunAction();
  useDiscardGuard(draft.hasChanges);

  async function handleNext() {
    if (!draft.validateDraft()) return;
    if (!draft.hasChanges || (await runAction(draft.writeDraft)))
      navigation.navigate('FamilyResults');
  }

  const footer = (
    <>
      <FooterFigure
        figure={groupThousands(places.length)}
        caption={draft.validTrip ? 'fit on your dates' : 'fit everyone so far'}
      />
      <Button label="See results" trailingIcon="arrow-forward" onPress={handleNext} />
    </>
  );

  return (
    <StepScreen step={2} footer={footer}>
      <ScrollBody>
        <ScreenIntro
          title="When are you here?"
          text="Dates are optional. With them, we hide what is closed or doesn’t run."
        />
        <TripDatesFields draft={draft} />
        <LeftOutNotice />
      </ScrollBody>
    </StepScreen>
  );
}
