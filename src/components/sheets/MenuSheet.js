import { View } from 'react-native';

import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

/**
 * Closes, then runs the chosen item. Falsy items are left out.
 *
 * @param {{ items: { icon, label, description?, isDestructive?, disabled?, onPress }[] }} props
 */
export function MenuSheet({ items, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.label}
            isDense
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            color={item.isDestructive ? 'error' : undefined}
            disabled={item.disabled}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
