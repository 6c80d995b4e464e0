import { MEASUREMENT_FORMATS, parseTypedNumber, validateMember } from '@kakou/core';
import { useState } from 'react';

const NEW_MEMBER = {
  nickname: '',
  heightCm: null,
  weightKg: null,
  pregnant: false,
  mobility: 'full',
};

/**
 * A measurement is `{ value, texts, unitSystem }`. `value` is metric and changes only by typing,
 * so that switching units never rounds it. Unreadable text (NaN) keeps the unit it was typed in.
 */
function getDisplayedMeasurement(field, measurement, unitSystem) {
  if (measurement.unitSystem === unitSystem || Number.isNaN(measurement.value)) return measurement;
  const texts = MEASUREMENT_FORMATS[field][unitSystem].formatTexts(measurement.value);
  return { value: measurement.value, texts, unitSystem };
}

function convertToMember({ nickname, ageText, heightCm, weightKg, pregnant, mobility }) {
  return {
    nickname: nickname.trim(),
    ageYears: parseTypedNumber(ageText),
    heightCm: heightCm.value,
    weightKg: weightKg.value,
    pregnant,
    mobility,
  };
}

export function useMemberForm(savedMember, unitSystem) {
  const [initialValues] = useState(() => {
    const { ageYears, heightCm, weightKg, ...otherFields } = savedMember ?? NEW_MEMBER;
    const ageText = String(ageYears ?? '');
    return {
      ...otherFields,
      ageText,
      heightCm: { value: heightCm },
      weightKg: { value: weightKg },
    };
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const member = convertToMember(values);
  const initialMember = convertToMember(initialValues);
  const measurements = {
    heightCm: getDisplayedMeasurement('heightCm', values.heightCm, unitSystem),
    weightKg: getDisplayedMeasurement('weightKg', values.weightKg, unitSystem),
  };
  const errors = validateMember(member, {
    heightCm: measurements.heightCm.unitSystem,
    weightKg: measurements.weightKg.unitSystem,
  });

  function setValue(field, value) {
    setValues((currentValues) => ({ ...currentValues, [field]: value }));
  }

  function getMeasurementProps(field) {
    const displayed = measurements[field];
    return {
      texts: displayed.texts,
      unitSystem: displayed.unitSystem,
      onChange(texts) {
        const value = MEASUREMENT_FORMATS[field][displayed.unitSystem].parseTexts(texts);
        setValue(field, { value, texts, unitSystem: displayed.unitSystem });
      },
    };
  }

  return {
    values,
    member,
    errors: isSubmitted ? errors : {},
    hasChanges: Object.keys(member).some((field) => member[field] !== initialMember[field]),
    setValue,
    getMeasurementProps,

    validateForm() {
      setIsSubmitted(true);
      return errors;
    },
  };
}
