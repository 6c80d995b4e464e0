import { countTripDays, isPastTrip } from '@kakou/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { formatLongDate, formatTripDates } from '../utils/formatDates';
import { formatCount } from '../utils/formatNumbers';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Row } from './Row';
import { SceneImage } from './SceneImage';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const FIELD_LABELS = { startDate: 'Start date', endDate: 'End date' };

/** `draft` is the result of useTripDraft. */
export function TripDatesFields({ draft }) {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const today = useToday();
  const [openField, setOpenField] = useState(null);
  const { dates, errors, validTrip } = draft;

  return (
    <>
      {Object.entries(FIELD_LABELS).map(([field, label]) => {
        const date = dates[field];
        const dateText = date ? formatLongDate(date) : 'Choose a date';
        return (
          <FormField key={field} label={label} error={errors[field]}>
            <Touchable
              aria-label={`${label}: ${dateText}`}
              aria-expanded={openField === field}
              onPress={() => setOpenField(openField === field ? null : field)}
              style={[styles.field, errors[field] && styles.invalidField]}
            >
              <Icon name="calendar-outline" color="primary" />
              <Row isSpread style={styles.date}>
                <ThemedText variant="rowTitle" color={date ? 'text' : 'secondary'}>
                  {dateText}
                </ThemedText>
                <ThemedText color="secondary">{date?.slice(0, 4)}</ThemedText>
              </Row>
            </Touchable>
            {openField === field && (
              <DatePicker
                label={label}
                date={date ?? dates.startDate ?? today}
                onChange={(pickedDate) => draft.setDate(field, pickedDate)}
                onDismiss={() => setOpenField(null)}
              />
            )}
          </FormField>
        );
      })}
      {validTrip && isPastTrip(validTrip, today) && (
        <Notice
          icon="time-outline"
          lines={['These dates are in the past. You can still use them.']}
        />
      )}
      <View style={styles.summary}>
        <SceneImage scene="pier" style={styles.picture} />
        <Row isSpread style={styles.caption}>
          <ThemedText weight="semibold">
            {validTrip
              ? `${formatCount(countTripDays(validTrip), 'day')} on Kauaʻi · ${formatTripDates(validTrip)}`
              : 'Your days on Kauaʻi'}
          </ThemedText>
          {!draft.isEmpty && (
            <TextButton label="Clear" onPress={draft.clearDates} style={styles.clear} />
          )}
        </Row>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalidField: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  date: { flex: 1, rowGap: 0, paddingVertical: SPACING.sm },

  summary: {
    marginTop: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: { height: 170 },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  clear: { marginVertical: -SPACING.md, justifyContent: 'flex-end' },
}));
