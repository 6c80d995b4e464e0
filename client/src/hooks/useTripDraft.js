import { validateTrip } from '@kakou/core';
import { useState } from 'react';

import { useTrip, useTripStore } from './useStores';

const NO_DATES = { startDate: null, endDate: null };

/** The state of a form for the trip dates. Empty dates are valid: they mean no trip. */
export function useTripDraft() {
  const trip = useTrip();
  const { saveTrip, clearTrip } = useTripStore();

  const [editedDates, setEditedDates] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const savedDates = trip ?? NO_DATES;
  const dates = editedDates ?? savedDates;
  const isEmpty = !dates.startDate && !dates.endDate;
  const isComplete = Boolean(dates.startDate && dates.endDate);
  const errors = isEmpty ? {} : validateTrip(dates);
  const isValid = Object.keys(errors).length === 0;

  return {
    dates,
    isEmpty,
    validTrip: isValid && !isEmpty ? dates : null,
    errors: isSubmitted || isComplete ? errors : {},
    hasChanges: dates.startDate !== savedDates.startDate || dates.endDate !== savedDates.endDate,
    setDate: (field, date) => setEditedDates({ ...dates, [field]: date }),

    async writeDraft() {
      await (isEmpty ? clearTrip() : saveTrip(dates));
      setEditedDates(null);
    },

    validateDraft() {
      setIsSubmitted(true);
      return isValid;
    },

    clearDates() {
      setEditedDates(NO_DATES);
      setIsSubmitted(false);
    },
  };
}
