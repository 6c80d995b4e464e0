import { ACTIVITY_CATEGORY_NAMES } from '@kakou/core';
import { useRef } from 'react';
import { Chip, ChipScroller } from './Chip';

const CATEGORY_ICONS = {
  tours: 'bus-outline',
  hikes: 'trail-sign-outline',
  beaches: 'sunny-outline',
  water: 'boat-outline',
  air: 'airplane-outline',
  free: 'gift-outline',
};

/** `category` is null for all categories. */
export function CategoryChips({ category, onChange }) {
  const scrollRef = useRef(null);

  // Home can select Free, the last chip. The content's width changes as All gains or loses its check mark.
  function revealSelection() {
    if (category === 'free') scrollRef.current?.scrollToEnd({ animated: false });
    if (!category) scrollRef.current?.scrollTo({ x: 0, animated: false });
  }

  return (
    <ChipScroller ref={scrollRef} onContentSizeChange={revealSelection}>
      <Chip role="radio" label="All" isSelected={!category} onPress={() => onChange(null)} />
      {Object.entries(ACTIVITY_CATEGORY_NAMES).map(([value, label]) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={CATEGORY_ICONS[value]}
          isSelected={value === category}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipScroller>
  );
}
