import { getPartSubtitle } from '../../domain/inventory/part';
import { Text } from '../Text';

/** The description under a part's title, unless it is the title. Other props go to Text. */
export function PartSubtitle({ part, ...props }) {
  const subtitle = getPartSubtitle(part);
  if (subtitle === '') return null;
  return (
    <Text variant="secondary" {...props}>
      {subtitle}
    </Text>
  );
}
