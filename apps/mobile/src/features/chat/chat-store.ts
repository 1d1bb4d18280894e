import {
  askQuestionRoute,
  type ChatEvent,
  type ChatQuestion,
  MAX_CHAT_HISTORY_COUNT,
} from '@photo-calorie/api-contract';
import type { Language } from '@photo-calorie/domain';
import { MODEL_REQUEST_TIMEOUT_MS } from '../../services/api/api-client.ts';
import { type AppErrorCode, getErrorCode } from '../../services/app-error.ts';
import type { Session } from '../../services/session/session.ts';
import {
  deleteExchanges,
  type Exchange,
  MAX_EXCHANGE_COUNT,
  storeExchanges,
} from './chat-storage.ts';

interface ChatState {
  exchanges: Exchange[];
  /** This and `errorCode` describe the last exchange. */
  isStreaming: boolean;
  errorCode: AppErrorCode | null;
  isStored: boolean;
}

interface ChatStore {
  getState: () => ChatState;
  subscribe: (listener: () => void) => () => void;
  /** A known `id` replaces that exchange, which is a retry. Failures go into the state. */
  askQuestion: (id: string, question: string, language: Language) => Promise<void>;
  stopAnswer: () => void;
  clearChat: () => Promise<void>;
}

function toHistory(exchanges: readonly Exchange[]): ChatQuestion['history'] {
  return exchanges
    .filter(({ answer }) => answer !== '')
    .slice(-MAX_CHAT_HISTORY_COUNT)
    .map(({ question, answer }) => ({ question, answer }));
}

function applyEvent(exchange: Exchange, event: ChatEvent): Exchange {
  return event.type === 'text'
    ? { ...exchange, answer: (exchange.answer + event.text).trimStart() }
    : { ...exchange, isComplete: event.type === 'done' };
}

export function createChatStore(
  { callApi, storage }: Pick<Session, 'callApi' | 'storage'>,
  storedExchanges: Exchange[],
): ChatStore {
  const listeners = new Set<() => void>();
  let state: ChatState = {
    exchanges: storedExchanges,
    isStreaming: false,
    errorCode: null,
    isStored: true,
  };
  let abortController = new AbortController();

  function updateState(changes: Partial<ChatState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  async function persistExchanges(): Promise<void> {
    try {
      await storeExchanges(storage, state.exchanges);
      updateState({ isStored: true });
    } catch {
      updateState({ isStored: false });
    }
  }

  async function streamAnswer(id: string, body: ChatQuestion): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    const onEvent = (event: ChatEvent): void =>
      updateState({
        exchanges: state.exchanges.map((exchange) =>
          exchange.id === id ? applyEvent(exchange, event) : exchange,
        ),
        errorCode: event.type === 'error' ? event.code : null,
      });

    try {
      await callApi(
        askQuestionRoute,
        { body },
        { signal, onEvent, timeoutMs: MODEL_REQUEST_TIMEOUT_MS },
      );
    } catch (error) {
      if (!signal.aborted) updateState({ errorCode: getErrorCode(error) });
    }
  }

  async function askQuestion(id: string, question: string, language: Language): Promise<void> {
    if (state.isStreaming) return;

    const earlierExchanges = state.exchanges.filter((exchange) => exchange.id !== id);
    const exchanges = [...earlierExchanges, { id, question, answer: '', isComplete: false }];
    updateState({
      exchanges: exchanges.slice(-MAX_EXCHANGE_COUNT),
      isStreaming: true,
      errorCode: null,
    });
    // The question is stored at once, because the system may end the app during the answer.
    await Promise.all([
      persistExchanges(),
      streamAnswer(id, { language, history: toHistory(earlierExchanges), question }),
    ]);
    updateState({ isStreaming: false });
    await persistExchanges();
  }

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    askQuestion,
    stopAnswer: () => abortController.abort(),
    clearChat: () => {
      abortController.abort();
      updateState({ exchanges: [], errorCode: null, isStored: true });
      return deleteExchanges(storage);
    },
  };
}
