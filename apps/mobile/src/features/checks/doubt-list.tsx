import type { Doubt } from '@photo-calorie/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { SPACING } from '../../theme/theme.ts';
import { useDoubtSentences } from './use-doubt-sentences.ts';

interface DoubtListProps {
  doubts: readonly Doubt[];
  /** Doubts collapse only beside a warning; without one they are the reason for the level. */
  isCollapsible: boolean;
}

export function DoubtList({ doubts, isCollapsible }: DoubtListProps): ReactNode {
  const { t } = useTranslation('checks');
  const sentences = useDoubtSentences(doubts);
  const [isExpanded, setIsExpanded] = useState(false);

  // One doubt takes no more height than the control that would reveal it.
  if (isCollapsible && !isExpanded && doubts.length > 1) {
    return (
      <Touchable role="button" onPress={() => setIsExpanded(true)} style={styles.expander}>
        <AppText variant="captionStrong" color="accent">
          {t('showDoubts')}
        </AppText>
        <Icon source={ChevronDown} color="accent" size={18} />
      </Touchable>
    );
  }
  return sentences.map((sentence) => <AppText key={sentence}>{sentence}</AppText>);
}

const styles = StyleSheet.create({
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
  },
});
