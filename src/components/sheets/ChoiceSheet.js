import { View } from 'react-native';

import { CheckMark } from '../controls/CheckMark';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

/**
 * One choice from a short list. Choosing closes the sheet. Children go above the list.
 *
 * @param {{ options: { value: unknown, label: string, description?: string }[] }} props
 */
export function ChoiceSheet({ options, value, onChange, onClose, children, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {children}
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            isDense
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
