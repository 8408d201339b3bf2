import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One choice of a `<ListGroup role="radiogroup">`. */
export function OptionRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
      {...props}
    />
  );
}
