import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Link from 'lucide-react-native/icons/link';
import Monitor from 'lucide-react-native/icons/monitor';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { getCountryName } from '../../utils/countries';

const DEVICE_ICONS = {
  ios: Smartphone,
  android: Smartphone,
  desktop: Monitor,
  other: CircleQuestionMark,
};
const SOURCE_ICONS = { link: Link, qr: QrCode };

function buildCityDetail({ country, region, city }, cities, language) {
  const isNameAmbiguous = cities.some(
    (other) => other.city === city && other.country === country && other.region !== region,
  );
  const parts = [isNameAmbiguous && region, country && getCountryName(country, language)];
  return parts.filter(Boolean).join(', ');
}

/** Returns the `BreakdownRow` data of each breakdown in `statistics`, with country names in `language`. */
export function buildBreakdownRows(statistics, { t, language }) {
  const unknownLabel = t('statistics.unknown');
  return {
    city: statistics.cities.map((row) => ({
      key: JSON.stringify([row.country, row.region, row.city]),
      label: row.city ?? unknownLabel,
      detail: buildCityDetail(row, statistics.cities, language),
      clickCount: row.clickCount,
    })),
    region: statistics.regions.map(({ country, region, clickCount }) => ({
      key: JSON.stringify([country, region]),
      label: region ?? unknownLabel,
      detail: country && getCountryName(country, language),
      clickCount,
    })),
    country: statistics.countries.map(({ country, clickCount }) => ({
      key: JSON.stringify([country]),
      label: country ? getCountryName(country, language) : unknownLabel,
      clickCount,
    })),
    referrers: statistics.referrers.map(({ referrerHost, clickCount }) => ({
      key: JSON.stringify([referrerHost]),
      label: referrerHost ?? t('statistics.directReferrer'),
      clickCount,
    })),
    devices: statistics.deviceTypes.map(({ deviceType, clickCount }) => ({
      key: deviceType,
      label: t(`statistics.deviceTypes.${deviceType}`),
      icon: DEVICE_ICONS[deviceType],
      clickCount,
    })),
    sources: statistics.clickSources.map(({ clickSource, clickCount }) => ({
      key: clickSource,
      label: t(`statistics.clickSources.${clickSource}`),
      icon: SOURCE_ICONS[clickSource],
      clickCount,
    })),
  };
}
