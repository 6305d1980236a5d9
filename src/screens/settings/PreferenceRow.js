import { useState } from 'react';

import { ListRow } from '../../components/layout/ListRow';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';

/** A Settings row that shows the chosen one of `options`, and opens a sheet to change it. */
export function PreferenceRow({ icon, title, ...choiceProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        subtitle={chosenOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet title={title} onClose={() => setIsSheetOpen(false)} {...choiceProps} />
      )}
    </>
  );
}
