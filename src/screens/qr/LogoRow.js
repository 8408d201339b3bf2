import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../services/providers/ServicesProvider';

const LOGO_MAX_PIXELS = 512;

/** Adds or removes the center logo. `logo` is a data URI or null. */
export function LogoRow({ logo, onChange }) {
  const { t } = useTranslation();
  const { crashReporter, photos } = useServices();

  async function pickLogo() {
    try {
      const image = await photos.pickImage({ maxSize: LOGO_MAX_PIXELS });
      if (image) {
        onChange(image.dataUri);
      }
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('qr.logoFailed'));
    }
  }

  return logo ? (
    <ListRow
      icon={ImageMinus}
      label={t('qr.removeLogo')}
      trailing={null}
      onPress={() => onChange(null)}
    />
  ) : (
    <ListRow icon={ImagePlus} label={t('qr.addLogo')} onPress={pickLogo} />
  );
}
