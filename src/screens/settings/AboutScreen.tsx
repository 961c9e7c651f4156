import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { Logo } from '../../images/Logo';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <Logo size={72} />
        <AppText size="title" weight="bold" style={styles.name}>
          Saldora
        </AppText>
        <AppText size="label" color="textMuted">
          {t('about.version', { version: packageJson.version })}
        </AppText>
      </View>
      <Section title={t('about.privacy')}>
        <RowCard>
          <ListRow
            icon={WifiOff}
            title={t('about.offlineTitle')}
            description={t('about.offlineMessage')}
          />
          <ListRow
            icon={LockKeyhole}
            title={t('about.encryptedTitle')}
            description={t('about.encryptedMessage')}
          />
          <ListRow
            icon={Share2}
            title={t('about.sharingTitle')}
            description={t('about.sharingMessage')}
          />
        </RowCard>
      </Section>
      <RowCard>
        <ListRow
          icon={Scale}
          title={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.lg, alignItems: 'center' },
  name: { marginTop: SPACING.md },
});
