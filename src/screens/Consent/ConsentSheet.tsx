import type { ReactNode } from 'react';

import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Sheet, useCloseSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { t } from '../../services/strings';
import { ask, setConsent } from '../../store/advisor';

export const ConsentSheet = ({ route }: ScreenProps<'Consent'>): ReactNode => {
  const close = useCloseSheet();
  const agree = (): void => {
    setConsent(true);
    if (route.params.asking) void ask(route.params.asking);
    close();
  };
  return (
    <Sheet title={t('consent.title')}>
      <Text>{t('consent.intro')}</Text>
      <Bullets lines={t('consent.sent', { returnObjects: true })} />
      <Text tone="inkSoft">{t('consent.never')}</Text>
      <Button label={t('consent.agree')} onPress={agree} />
    </Sheet>
  );
};
