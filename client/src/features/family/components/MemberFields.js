import { RowGroup } from '../../../components/Card';
import { RadioRow } from '../../../components/RadioRow';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { FormField, TextField } from '../../../components/TextField';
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

/** `form` is the result of useMemberForm. */
export function MemberFields({ form }) {
  const { values, errors, setValue, getMeasurementProps } = form;
  const { unitSystem, savePreference } = usePreferenceStore();
  const runAction = useRunAction();

  return (
    <>
      <FormField label="Nickname" error={errors.nickname}>
        <TextField
          label="Nickname"
          placeholder="Mom, Kai, Tūtū…"
          value={values.nickname}
          autoCapitalize="words"
          autoCorrect={false}
          hasError={Boolean(errors.nickname)}
          onChangeText={(text) => setValue('nickname', text)}
        />
      </FormField>
      <FormField
        label="Age"
        hint="Their age during the trip. Enter 0 for a baby."
        error={errors.ageYears}
      >
        <TextField
          label="Age"
          unit="years"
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
        {...getMeasurementProps('heightCm')}
      />
      <MeasurementField
        name="Weight"
        error={errors.weightKg}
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
