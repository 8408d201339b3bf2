import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '../../components/account/Introduction';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toasts';
import { useRequestDeletion } from '../../services/queries/account';
import { Fact, FactList } from './FactList';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useRequestDeletion(() => showToast(t('account.deletion.requested')));

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button variant="danger" label={t('account.deletion.title')} onPress={openConfirmation} />
      }
    >
      <Introduction
        icon={Trash2}
        tone="danger"
        title={t('account.deletion.heading')}
        message={t('account.deletion.message')}
      />
      <FactList>
        <Fact icon={QrCode} text={t('account.deletion.links')} />
        <Fact icon={EyeOff} text={t('account.deletion.posts')} />
        <Fact icon={CalendarClock} text={t('account.deletion.erasure')} />
        <Fact icon={ShieldCheck} text={t('account.deletion.retained')} />
      </FactList>
      <Button
        variant="secondary"
        icon={Download}
        label={t('account.exportLinks')}
        onPress={() => navigation.navigate('ImportExport')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.links')}
        confirmLabel={t('account.deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
