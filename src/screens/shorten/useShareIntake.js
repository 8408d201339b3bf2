import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/providers/ServicesProvider';
import { extractUrl } from '../../utils/webAddresses';

/**
 * Puts a URL shared from another app in the form. `checkForShare()` handles a pending share, and
 * returns whether any has arrived since the app was last in the background.
 */
export function useShareIntake({ fillUrl, showNotice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appState, shareIntake } = useServices();
  const hasShareRef = useRef(false);

  function receiveText(text) {
    const url = extractUrl(text);
    if (url) {
      fillUrl(url);
    } else {
      showNotice(t('links.sharedTextHasNoUrl'));
    }
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shorten' }));
    }
  }

  function checkForShare() {
    const text = shareIntake.takeSharedText();
    if (text !== null) {
      hasShareRef.current = true;
      receiveText(text);
    }
    return hasShareRef.current;
  }

  const handleShare = useEffectEvent(checkForShare);
  useEffect(() => {
    handleShare();
    return shareIntake.subscribe(() => handleShare());
  }, [shareIntake]);

  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (!isActive) {
          hasShareRef.current = false;
        }
      }),
    [appState],
  );

  return { checkForShare };
}
