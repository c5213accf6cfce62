import { showNotice } from './notices';
import { t } from '../services/strings';
import { billing } from '../store/pro';

const sayOffline = (): void => showNotice(t('pro.offline'));

export const buyPro = (): void => void billing.purchase().catch(sayOffline);

export const restorePro = (): void =>
  void billing
    .restore()
    .then(
      (found) => showNotice(t(found?.pro ? 'pro.restored' : 'pro.nothingToRestore')),
      sayOffline,
    );

export const cancelPro = (): void =>
  void billing.manage().then(() => showNotice(t('pro.cancelled')), sayOffline);
