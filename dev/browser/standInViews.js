import { CalendarPanel } from '@kakou/client/src/components/CalendarPanel';
import { useTheme } from '@kakou/client/src/hooks/useTheme';
import { FONTS } from '@kakou/client/src/styles/tokens';
import { useEffect } from 'react';

export function DatePicker({ date, label, onChange, onDismiss }) {
  const { colors, isDark } = useTheme();
  const style = {
    minHeight: 44,
    padding: '0 12px',
    border: 0,
    background: 'none',
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `17px ${FONTS.regular}`,
  };
  // The input is uncontrolled, because a partly typed date has no value.
  return (
    <CalendarPanel date={date} onChange={onChange} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label={`${label} picker`}
        defaultValue={date}
        onChange={({ target }) => /^2\d{3}-/.test(target.value) && onChange(target.value)}
        style={style}
      />
    </CalendarPanel>
  );
}

/** A browser has no Google map, so the preview shows what a phone does when the map fails. */
export function MapView({ onError }) {
  useEffect(() => onError(), [onError]);
  return null;
}

export function VideoPlayer({ video }) {
  const style = { margin: 'auto', color: 'white', font: `14px ${FONTS.regular}` };
  return <p style={style}>{`A phone plays ${video.host} video ${video.videoId} here.`}</p>;
}
