import { useNavigation } from '@react-navigation/native';

import { ask, type Asking } from '../../store/advisor';
import { useData } from '../../store/data';

/** Asks the advisor, by way of the consent sheet the first time. */
export const useAsk = (): ((asking: Asking) => void) => {
  const navigation = useNavigation();
  return (asking) => {
    if (useData.getState().settings.advisorConsent) void ask(asking);
    else navigation.navigate('Consent', { asking });
  };
};
