import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';

/** Asks before leaving a screen with unsaved input. Returns a function that goes back without asking, for after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return function closeScreen() {
    isSaved.current = true;
    navigation.goBack();
  };
}
