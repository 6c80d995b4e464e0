import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }) {
  const mark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'inputBorder'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
