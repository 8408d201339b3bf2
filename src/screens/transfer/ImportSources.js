import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Sheet from 'lucide-react-native/icons/sheet';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const SOURCE_ICONS = { shorteners: Link, spreadsheet: Sheet, list: List };

/** The kinds of file that the import reads. */
export function ImportSources() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <ListRow
          key={source}
          icon={icon}
          label={t(`transfer.sources.${source}.title`)}
          description={t(`transfer.sources.${source}.description`)}
        />
      ))}
    </ListGroup>
  );
}
