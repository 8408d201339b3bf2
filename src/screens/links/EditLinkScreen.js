import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LinkNotFound } from '../../components/LinkNotFound';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radius, sizes } from '../../components/theme/tokens';
import { useLink } from '../../services/queries/links';
import { EditLinkForm } from './EditLinkForm';

function FormSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={sizes.control} borderRadius={radius.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function EditLinkScreen({ route }) {
  const { t } = useTranslation();
  const { data: link, error, refetch } = useLink(route.params.linkId);
  if (link) {
    return <EditLinkForm link={link} />;
  }
  const isLinkMissing = error?.code === 'link_not_found';
  return (
    <Screen title={t('links.edit.title')} variant="modal">
      {!error && <FormSkeleton />}
      {isLinkMissing && <LinkNotFound />}
      {error && !isLinkMissing && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
