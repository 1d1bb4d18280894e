import { MAX_CHAT_QUESTION_LENGTH } from '@photo-calorie/api-contract';
import { type FoodCatalog, type HealthProfile, mentionsAcuteSymptoms } from '@photo-calorie/domain';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ScreenFrame } from '../../components/screen.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { SPACING, useHasLargeText } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { ChatComposer } from './chat-composer.tsx';
import { ChatDisclosure, ChatHeader } from './chat-header.tsx';
import { ChatIntro } from './chat-intro.tsx';
import { ChatNotices } from './chat-notices.tsx';
import { type Exchange, readExchanges } from './chat-storage.ts';
import { createChatStore } from './chat-store.ts';
import { ExchangeView } from './exchange-view.tsx';

interface ConversationProps {
  storedExchanges: Exchange[];
  profile: HealthProfile;
  catalog: FoodCatalog;
}

function Conversation({ storedExchanges, profile, catalog }: ConversationProps): ReactNode {
  const { language } = useFormatters();
  const { createId } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const showErrorToast = useErrorToast();
  const listRef = useRef<FlatList<Exchange>>(null);
  const [store] = useState(() => createChatStore(session, storedExchanges));
  const { exchanges, isStreaming, errorCode, isStored } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  const [draft, setDraft] = useState('');
  const isDraftTooLong = draft.length > MAX_CHAT_QUESTION_LENGTH;
  const lastExchange = exchanges.at(-1);

  useEffect(() => store.stopAnswer, [store]);

  function askQuestion(question: string, id = createId()): void {
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
    void store.askQuestion(id, question, language);
  }

  function sendDraft(): void {
    askQuestion(draft.trim());
    setDraft('');
  }

  const scrollingHeader = hasLargeText ? <ChatDisclosure /> : undefined;
  const footer = (
    <ChatComposer
      draft={draft}
      canSend={draft.trim() !== '' && !isDraftTooLong}
      isStreaming={isStreaming}
      onChangeDraft={setDraft}
      onSend={sendDraft}
      onStop={store.stopAnswer}
    />
  );

  return (
    <ScreenFrame isHeaderless footer={footer}>
      <ChatHeader
        canClear={!!lastExchange}
        onClear={() => void store.clearChat().catch(showErrorToast)}
      >
        {!hasLargeText && <ChatDisclosure />}
      </ChatHeader>
      {lastExchange ? (
        <FlatList
          ref={listRef}
          inverted
          data={[...exchanges].reverse()}
          initialNumToRender={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListFooterComponent={scrollingHeader}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <ExchangeView
              exchange={item}
              profile={profile}
              catalog={catalog}
              {...(item === lastExchange && {
                isStreaming,
                errorCode,
                onRetry: () => askQuestion(item.question, item.id),
              })}
            />
          )}
        />
      ) : (
        <ChatIntro header={scrollingHeader} onAsk={askQuestion} />
      )}
      <ChatNotices
        hasAcuteSymptoms={[draft, lastExchange?.question ?? ''].some(mentionsAcuteSymptoms)}
        isDraftTooLong={isDraftTooLong}
        isOffline={!isOnline}
        hasStorageError={!isStored}
      />
    </ScreenFrame>
  );
}

export function ChatScreen(): ReactNode {
  const { storage } = useSession();
  const { profile } = useAccount();
  const catalog = useFoodCatalog();
  const exchangesQuery = useQuery({
    queryKey: ['storedChat'],
    queryFn: () => readExchanges(storage),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
  });

  // No answer is shown before its allergy check can run.
  if (!exchangesQuery.data || !profile || !catalog) {
    return (
      <ScreenFrame isHeaderless>
        <QueryFallback query={exchangesQuery} />
      </ScreenFrame>
    );
  }
  return <Conversation storedExchanges={exchangesQuery.data} profile={profile} catalog={catalog} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list is inverted, so its end is the top of the screen.
  listContent: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.lg, gap: SPACING.xl },
});
