import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import licenses from './licenses.json';

type License = (typeof licenses)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <>
      <ListScreen
        title={t('about.licenses')}
        data={licenses}
        keyExtractor={license => license.name}
        initialNumToRender={14}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === licenses.length - 1}
          >
            <ListRow
              icon={FileText}
              title={item.name}
              description={item.license}
              onPress={() => setOpenLicense(item)}
            />
          </CardSegment>
        )}
      />
      {openLicense && (
        <BottomSheet
          title={openLicense.name}
          onClose={() => setOpenLicense(null)}
        >
          <AppText size="caption" color="textMuted">
            {openLicense.text}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
