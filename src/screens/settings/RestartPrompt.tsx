import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/Confirmation';
import { isRightToLeftLanguage } from '../../domain/preferences';
import { useAppDispatch } from '../../hooks/storeHooks';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { restartApp } from '../../store/ledgerLifecycle';

/** Asks for a restart each time the language's direction comes to differ from the layout's. */
export function RestartPrompt(): ReactNode {
  const [language] = usePreference('language');
  const { layoutDirection } = useServices();
  return (
    isRightToLeftLanguage(language) !== layoutDirection.isRightToLeft && (
      <RestartSheet />
    )
  );
}

function RestartSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    !isDismissed && (
      <ConfirmationSheet
        icon={RotateCcw}
        title={t('restart.title')}
        message={t('restart.message')}
        confirmLabel={t('restart.confirm')}
        cancelLabel={t('restart.cancel')}
        onCancel={() => setIsDismissed(true)}
        onConfirm={() => {
          setIsDismissed(true);
          dispatch(restartApp());
        }}
      />
    )
  );
}
