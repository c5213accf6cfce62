import { useIsFocused, useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Composer } from './components/Composer';
import { MessageView } from './components/MessageView';
import { Paywall, Renewal } from './components/Paywall';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderPill } from '../../components/HeaderPill';
import { Page, PageTitle } from '../../components/Page';
import { useTabScroll } from '../../hooks/useTabScroll';
import { t } from '../../services/strings';
import { useData } from '../../store/data';
import { checkPro, selectProStatus } from '../../store/pro';
import { useTheme } from '../../theme/theme';

/** Formatting all 200 messages at once would make the tab slow to open. */
const SHOWN = { atFirst: 6, more: 30 };

export const AdvisorScreen = (): ReactNode => {
  const navigation = useNavigation();
  const scrollRef = useTabScroll();
  const { largeText } = useTheme();
  const isFocused = useIsFocused();
  const thread = useData((data) => data.thread);
  const status = useData(selectProStatus);
  const [hidden, setHidden] = useState(Math.max(0, thread.length - SHOWN.atFirst));
  const followsEnd = useRef(true);
  const isPro = status === 'active';
  const shown = thread.slice(Math.min(hidden, Math.max(0, thread.length - SHOWN.atFirst)));

  useEffect(() => {
    if (isFocused) void checkPro();
  }, [isFocused]);

  const newest = thread.at(-1)?.id;
  useEffect(() => {
    followsEnd.current = true;
  }, [newest]);

  const showEarlier = (): void => {
    followsEnd.current = false;
    setHidden(Math.max(0, thread.length - shown.length - SHOWN.more));
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page
        scrollRef={scrollRef}
        headerScrolls={largeText}
        onContentSizeChange={() => {
          if (newest && followsEnd.current) scrollRef.current?.scrollToEnd({ animated: false });
        }}
        header={
          <PageTitle title={t('tabs.Advisor')}>
            {isPro && (
              <HeaderPill
                icon={UserRound}
                label={t('advisor.profile')}
                onPress={() => navigation.navigate('Profile')}
              />
            )}
          </PageTitle>
        }
        footer={isPro && <Composer />}
      >
        {thread.length === 0 &&
          (isPro ? (
            <EmptyState
              icon={Sparkles}
              title={t('advisor.emptyTitle')}
              body={t('advisor.emptyBody')}
            />
          ) : (
            <Paywall />
          ))}
        {shown.length < thread.length && (
          <Button mode="text" label={t('advisor.earlier')} onPress={showEarlier} />
        )}
        {shown.map((message) => (
          <MessageView key={message.id} message={message} canSend={isPro} />
        ))}
        {thread.length > 0 && !isPro && <Renewal status={status} />}
      </Page>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
