import {
  checkAnswer,
  type FoodCatalog,
  type HealthProfile,
  isWarningLevel,
} from '@photo-calorie/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { MIN_TOUCH_SIZE } from '../../theme/theme.ts';
import { LevelBadge } from '../checks/level-badge.tsx';
import { AnswerCheck } from './answer-check.tsx';
import { AnswerText } from './answer-text.tsx';
import { ReportButton } from './report-button.tsx';

export interface AnswerViewProps {
  answer: string;
  profile: HealthProfile;
  catalog: FoodCatalog;
  isStreaming?: boolean;
}

/** A warning's level also stands above the answer, because a long answer hides the card below. */
export function AnswerView({ answer, profile, catalog, isStreaming }: AnswerViewProps): ReactNode {
  const { t } = useTranslation('chat');
  const result = useMemo(
    () => (isStreaming ? null : checkAnswer(answer, profile, catalog)),
    [answer, profile, catalog, isStreaming],
  );

  return (
    <Column gap="md">
      <Column>
        <Row style={styles.header}>
          <Row fills wraps>
            <Icon source={Sparkles} color="accent" size={16} />
            <AppText variant="captionStrong" color="accent">
              {t('aiAnswer')}
            </AppText>
            {result && isWarningLevel(result.level) && <LevelBadge level={result.level} />}
          </Row>
          {!isStreaming && <ReportButton answer={answer} />}
        </Row>
        <AnswerText answer={answer} />
      </Column>
      {result && <AnswerCheck result={result} profile={profile} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
});
