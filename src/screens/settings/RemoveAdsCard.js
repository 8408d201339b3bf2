import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CaptionLink } from '../../components/CaptionLink';
import { useFontScale } from '../../components/fontScale';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { radius, sizes, spacing } from '../../components/theme/tokens';
import { useIsOnline } from '../../services/api/connectivity';
import { usePurchases } from '../../services/providers/PurchasesProvider';
import { useSession } from '../../services/providers/SessionProvider';
import { useRemoveAdsProduct } from '../../services/queries/purchases';
import { PurchaseNotice } from './PurchaseNotice';

const BUSY_STATUSES = ['purchasing', 'restoring', 'verifying'];
const ACTION_WIDTH = 80;
const MIN_LABELS_WIDTH = 150;

function AdFreePanel() {
  const { t } = useTranslation();
  return (
    <HeroPanel accessible role="status" style={styles.row}>
      <View style={styles.labels}>
        <Text variant="subtitle">{t('settings.removeAds.ownedTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('settings.removeAds.ownedMessage')}
        </Text>
      </View>
      <Icon icon={CircleCheck} color="primary" size={28} />
    </HeroPanel>
  );
}

function PurchaseAction({ productQuery, isOnline }) {
  const { t } = useTranslation();
  const { status, buy, retryVerification } = usePurchases();
  const price = productQuery.data?.displayPrice;

  if (BUSY_STATUSES.includes(status)) {
    return <Spinner color="primary" style={styles.action} />;
  }
  if (status === 'unverified') {
    return <Button isCompact label={t('common.retry')} onPress={retryVerification} />;
  }
  if (price) {
    return (
      <Button
        isCompact
        label={price}
        aria-label={t('settings.removeAds.buy', { price })}
        isDisabled={!isOnline}
        style={styles.action}
        onPress={buy}
      />
    );
  }
  if (productQuery.isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock
          width={ACTION_WIDTH}
          height={sizes.touchTarget}
          borderRadius={radius.control}
        />
      </Skeleton>
    );
  }
  return (
    <Button
      isCompact
      variant="muted"
      label={t('common.retry')}
      onPress={() => productQuery.refetch()}
    />
  );
}

function OfferPanel() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, restore } = usePurchases();
  const productQuery = useRemoveAdsProduct();
  const fontScale = useFontScale();

  return (
    <HeroPanel>
      <View style={styles.row}>
        <View style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}>
          <Text role="heading" variant="subtitle">
            {t('settings.removeAds.title')}
          </Text>
          <View style={styles.terms}>
            <Text variant="caption" color="textSecondary">
              {`${t('settings.removeAds.payOnce')} ·`}
            </Text>
            <CaptionLink
              label={t('settings.removeAds.restore')}
              disabled={!isOnline || BUSY_STATUSES.includes(status)}
              style={styles.restore}
              onPress={restore}
            />
          </View>
        </View>
        <PurchaseAction productQuery={productQuery} isOnline={isOnline} />
      </View>
      <PurchaseNotice
        status={status}
        isOnline={isOnline}
        isPriceMissing={!productQuery.data && !productQuery.isFetching}
      />
    </HeroPanel>
  );
}

export function RemoveAdsCard() {
  return useSession().user.adFree ? <AdFreePanel /> : <OfferPanel />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABELS_WIDTH },
  terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  // The touch target extends beyond the line of text without making the line taller.
  restore: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  action: { minWidth: ACTION_WIDTH, minHeight: sizes.touchTarget },
});
