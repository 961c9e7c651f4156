import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowCard } from '../../../components/Card';
import { FailureNotice } from '../../../components/FailureNotice';
import { ListRow } from '../../../components/ListRow';
import { buildEmailUrl, buildPhoneUrl } from '../../../domain/contactUrls';
import type { Customer } from '../../../domain/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { isolateLeftToRight } from '../../../i18n/bidirectionalText';

interface ContactSheetProps {
  customer: Customer;
  onClose(): void;
}

export function ContactSheet({
  customer: { name, phone, email, taxNumber, note },
  onClose,
}: ContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const linkAction = useAsyncAction((url: string) => Linking.openURL(url));
  return (
    <BottomSheet title={name} onClose={onClose}>
      <RowCard>
        {phone !== null && (
          <ListRow
            icon={Phone}
            title={isolateLeftToRight(phone)}
            description={t('customerForm.phone')}
            onPress={() => linkAction.run(buildPhoneUrl(phone))}
          />
        )}
        {email !== null && (
          <ListRow
            icon={Mail}
            title={email}
            description={t('customerForm.email')}
            onPress={() => linkAction.run(buildEmailUrl(email))}
          />
        )}
        {taxNumber !== null && (
          <ListRow
            icon={Hash}
            title={isolateLeftToRight(taxNumber)}
            description={t('customerForm.taxNumber')}
          />
        )}
        {note !== null && (
          <ListRow
            icon={StickyNote}
            title={t('customerForm.note')}
            description={note}
          />
        )}
      </RowCard>
      <FailureNotice
        failure={linkAction.failure}
        fallbackCode="appUnavailable"
      />
    </BottomSheet>
  );
}
