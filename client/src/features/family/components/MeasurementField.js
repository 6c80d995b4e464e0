import { StyleSheet, View } from 'react-native';
import { FormField } from '../../../components/FormField';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../styles/tokens';

const UNITS = {
  Height: { metric: ['cm'], imperial: ['ft', 'in'] },
  Weight: { metric: ['kg'], imperial: ['lb'] },
};

/** `name` is 'Height' or 'Weight'. `texts` holds one text per unit. */
export function MeasurementField({ name, texts, unitSystem, error, onChange, onFocus, onLayout }) {
  return (
    <FormField label={`${name} (optional)`} error={error} onLayout={onLayout}>
      <View style={styles.inputs}>
        {UNITS[name][unitSystem].map((unit, unitIndex) => (
          <TextField
            key={unit}
            label={`${name} in ${unit}`}
            unit={unit}
            value={texts[unitIndex]}
            inputMode="decimal"
            onFocus={onFocus}
            hasError={Boolean(error)}
            onChangeText={(text) =>
              onChange(texts.map((other, index) => (index === unitIndex ? text : other)))
            }
            style={styles.input}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: SPACING.sm },
  input: { flex: 1 },
});
