import { ListRow } from '../layout/ListRow';
import { CheckMark } from './CheckMark';

/** A radio button in a sheet's list, or a checkbox with `role="checkbox"`. */
export function ChoiceRow({ isChecked, role = 'radio', ...props }) {
  return (
    <ListRow
      isDense
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
      {...props}
    />
  );
}
