import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { StateView } from '../../components/state-view.tsx';
import { SPACING } from '../../theme/theme.ts';

const SUGGESTION_KEYS = ['dinner', 'week', 'protein', 'snack'] as const;

interface ChatIntroProps {
  header: ReactNode;
  onAsk: (question: string) => void;
}

export function ChatIntro({ header, onAsk }: ChatIntroProps): ReactNode {
  const { t } = useTranslation('chat');
  const questions = SUGGESTION_KEYS.map((key) => t(`suggestions.${key}`));
  return (
    <ScrollView
      style={styles.scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {header}
      <StateView icon={Sparkles} title={t('intro.title')} message={t('intro.message')} />
      <ListCard>
        {questions.map((question) => (
          <ListRow key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
});
