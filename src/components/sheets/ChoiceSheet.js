import { View } from 'react-native';

import { ChoiceRow } from '../controls/ChoiceRow';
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
          <ChoiceRow
            key={String(option.value)}
            isChecked={option.value === value}
            title={option.label}
            subtitle={option.description}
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
