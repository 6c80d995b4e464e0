import { listCuisines, REGION_NAMES } from '@kakou/core';
import { useMemo } from 'react';
import { Chip, ChipScroller } from '../../../components/Chip';
import { useCatalogIndex } from '../../../hooks/useStores';
import { formatPriceLevel } from '../../../utils/describePlace';
import { capitalizeText } from '../../../utils/formatText';

const PRICE_LEVELS = [1, 2, 3, 4];

export function FoodFilterChips({ filters, onChange }) {
  const catalogIndex = useCatalogIndex();
  const cuisines = useMemo(() => listCuisines(catalogIndex), [catalogIndex]);

  function getChipProps(field, value) {
    const isSelected = filters[field] === value;
    return { isSelected, onPress: () => onChange({ [field]: isSelected ? null : value }) };
  }

  return (
    <>
      <ChipScroller>
        <Chip label="All" {...getChipProps('cuisine', null)} />
        {cuisines.map((cuisine) => (
          <Chip
            key={cuisine}
            label={capitalizeText(cuisine)}
            {...getChipProps('cuisine', cuisine)}
          />
        ))}
      </ChipScroller>
      <ChipScroller>
        {PRICE_LEVELS.map((priceLevel) => (
          <Chip
            key={priceLevel}
            label={formatPriceLevel(priceLevel)}
            aria-label={`Price level ${priceLevel} of 4`}
            {...getChipProps('priceLevel', priceLevel)}
          />
        ))}
        {Object.entries(REGION_NAMES).map(([region, name]) => (
          <Chip
            key={region}
            label={name}
            icon="location-outline"
            {...getChipProps('region', region)}
          />
        ))}
      </ChipScroller>
    </>
  );
}
