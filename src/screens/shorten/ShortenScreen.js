import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { RecentLinks } from './RecentLinks';
import { ShortenForm } from './ShortenForm';
import { ShortenResult } from './ShortenResult';
import { useClipboardShortening } from './useClipboardShortening';
import { useResultScroll } from './useResultScroll';
import { useScannedUrl } from './useScannedUrl';
import { useShareIntake } from './useShareIntake';
import { useShortener } from './useShortener';

export function ShortenScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shortener = useShortener();
  const { notice, result } = shortener;
  const { scrollRef, handleResultLayout } = useResultScroll(result);

  const { checkForShare } = useShareIntake(shortener);
  const { isShorteningScan } = useScannedUrl(shortener, route.params?.scannedUrl);
  useClipboardShortening(shortener, () => checkForShare() || isShorteningScan);

  return (
    <Screen
      title={t('common.tabs.shorten')}
      variant="tab"
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon={ScanLine}
          label={t('links.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      }
    >
      <OfflineBanner />
      {notice && <Banner message={notice} />}
      <ShortenForm shortener={shortener} isLoading={shortener.isCreating || isShorteningScan} />
      {result ? (
        <ShortenResult key={result.link.id} {...result} onLayout={handleResultLayout} />
      ) : (
        <RecentLinks />
      )}
    </Screen>
  );
}
