import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page, PageTitle } from './Page';
import { t } from '../services/strings';

type Props = { trouble: 'crash' | 'unavailable' | 'newerFormat'; onRetry: () => void };

export const TroubleScreen = ({ trouble, onRetry }: Props): ReactNode => (
  <Page header={<PageTitle title={t('app.name')} />}>
    <EmptyState
      icon={TriangleAlert}
      title={t(`trouble.${trouble}Title`)}
      body={t(`trouble.${trouble}Body`)}
    >
      <Button label={t('app.tryAgain')} onPress={onRetry} />
    </EmptyState>
  </Page>
);
