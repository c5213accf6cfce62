import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { t } from '../../services/strings';
import { changeSettings } from '../../store/data';
import { size } from '../../theme/scale';
import { themed } from '../../theme/theme';

export const WelcomeScreen = (): ReactNode => {
  const styles = useStyles();
  return (
    <Page
      headerScrolls
      header={
        <View style={styles.hero}>
          <Icon of={Link} tone="glow" size={size.emblem} weight={1.75} />
          <Text variant="headline" role="heading" centered maxScale={1.7}>
            {t('app.name')}
          </Text>
          <Text tone="inkSoft" centered>
            {t('disclaimer.welcome')}
          </Text>
        </View>
      }
    >
      <Section>
        <Row icon={HeartPulse} label={t('disclaimer.title')} detail={t('disclaimer.body')} />
      </Section>
      <Section>
        <Row
          icon={ShieldCheck}
          label={t('disclaimer.privateTitle')}
          detail={t('disclaimer.privateBody')}
        />
      </Section>
      {/* After the disclaimer, and never pinned above it unread. */}
      <Button
        label={t('disclaimer.accept')}
        onPress={() => changeSettings({ disclaimerAccepted: true })}
        style={styles.accept}
      />
    </Page>
  );
};

const useStyles = themed(({ space, narrow }) => ({
  hero: { alignItems: 'center', gap: space.md, paddingVertical: narrow ? space.md : space.xxl * 2 },
  accept: { marginTop: 'auto' },
}));
