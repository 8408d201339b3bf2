import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { BlockSheet } from './BlockSheet';
import { formatHandle } from './formatHandle';

/** Thanks the member for a report, and offers to block its subject. */
export function ReportConfirmation({ title, username }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('posts.block.action', { handle: formatHandle(username) })}
        onPress={() => setIsConfirmingBlock(true)}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen variant="modal" title={title} footer={footer}>
      <EmptyState
        icon={ShieldCheck}
        title={t('posts.report.sentTitle')}
        message={t('posts.report.sentMessage')}
      />
      <BlockSheet
        username={username}
        isOpen={isConfirmingBlock}
        onClose={() => setIsConfirmingBlock(false)}
        onBlocked={navigation.goBack}
      />
    </Screen>
  );
}
