import { useRef } from 'react';
import { RowGroup } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { RadioRow } from '../../../components/RadioRow';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { useRunAction } from '../../../hooks/useRunAction';
import { usePreferenceStore } from '../../../hooks/useStores';
import { MeasurementField } from './MeasurementField';

const UNIT_LABELS = { metric: 'cm and kg', imperial: 'ft/in and lb' };
const MOBILITY_ROWS = {
  full: { icon: 'footsteps-outline', title: 'Full', subtitle: 'Fine on trails, stairs and boats' },
  limited: { icon: 'walk-outline', title: 'Limited', subtitle: 'Short, even walks' },
  wheelchair: {
    icon: 'accessibility-outline',
    title: 'Wheelchair',
    subtitle: 'Needs step-free access',
  },
};

/** `form` is the result of useMemberForm, and `scroller` of useFieldScroller. */
export function MemberFields({ form, scroller }) {
  const ageInputRef = useRef(null);
  const { values, errors, setValue, getMeasurementProps } = form;
  const { unitSystem, savePreference } = usePreferenceStore();
  const runAction = useRunAction();

  return (
    <>
      <FormField
        label="Nickname"
        error={errors.nickname}
        onLayout={scroller.trackField('nickname')}
      >
        <TextField
          label="Nickname"
          placeholder="Mom, Kai, Tūtū…"
          value={values.nickname}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => ageInputRef.current.focus()}
          autoCorrect={false}
          hasError={Boolean(errors.nickname)}
          onChangeText={(text) => setValue('nickname', text)}
        />
      </FormField>
      <FormField
        label="Age"
        hint="Their age during the trip. Enter 0 for a baby."
        error={errors.ageYears}
        onLayout={scroller.trackField('ageYears')}
      >
        <TextField
          label="Age"
          ref={ageInputRef}
          unit="years"
          onFocus={() => scroller.revealField('ageYears')}
          value={values.ageText}
          inputMode="numeric"
          hasError={Boolean(errors.ageYears)}
          onChangeText={(text) => setValue('ageText', text)}
        />
      </FormField>
      <SegmentedControl
        label="Units"
        labelsByValue={UNIT_LABELS}
        value={unitSystem}
        onChange={(value) => runAction(() => savePreference('unitSystem', value))}
      />
      <MeasurementField
        name="Height"
        error={errors.heightCm}
        onLayout={scroller.trackField('heightCm')}
        onFocus={() => scroller.revealField('heightCm')}
        {...getMeasurementProps('heightCm')}
      />
      <MeasurementField
        name="Weight"
        error={errors.weightKg}
        onLayout={scroller.trackField('weightKg')}
        onFocus={() => scroller.revealField('weightKg')}
        {...getMeasurementProps('weightKg')}
      />
      <SwitchRow
        title="Pregnant"
        subtitle="Some boats and ziplines can’t take you"
        value={values.pregnant}
        onChange={(value) => setValue('pregnant', value)}
      />
      <Section title="Mobility">
        <RowGroup>
          {Object.entries(MOBILITY_ROWS).map(([mobility, rowProps]) => (
            <RadioRow
              key={mobility}
              isSelected={values.mobility === mobility}
              onPress={() => setValue('mobility', mobility)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
