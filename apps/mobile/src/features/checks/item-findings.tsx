import type { Finding, Substitute } from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { type Group, groupByKey } from './group-by-key.ts';
import { isFromLongNote } from './quoted-text.ts';
import { useConcernTexts } from './use-concern-texts.ts';

function SubstituteTip({ substitute }: { substitute: Substitute }): ReactNode {
  const { t } = useTranslation('checks');
  const { language } = useFormatters();
  return (
    <Row>
      <Icon source={ArrowRightLeft} color="accent" size={15} />
      <AppText variant="caption">
        {substitute.kind !== 'replace'
          ? t(`substitute.${substitute.kind}`)
          : t(substitute.needsCooking ? 'substitute.replaceCooked' : 'substitute.replace', {
              food: substitute.food.name[language],
              replacedFood: substitute.replacedFood.name[language],
            })}
      </AppText>
    </Row>
  );
}

interface ItemFindingsProps {
  /** All of one subject, or all from long notes. */
  findings: readonly Finding[];
  renderAction?: (finding: Finding) => ReactNode;
}

/** Shows one sentence for each kind of evidence, and each hidden source and substitute once. */
export function ItemFindings({ findings, renderAction }: ItemFindingsProps): ReactNode {
  const { t } = useTranslation('checks');
  const { language, formatList } = useFormatters();
  const { getConcernName, formatConcerns } = useConcernTexts();
  const statementGroups = groupByKey(findings, ({ level, evidence }) => `${level}:${evidence}`);
  const substituteGroups = groupByKey(findings, ({ substitute }) => JSON.stringify(substitute));
  const pathTexts = findings
    .filter(hasHiddenSource)
    .map((finding) => listPathNames(finding).join(' → '));

  /** The path of a likely ingredient starts at that ingredient, so its item is put first. */
  function listPathNames({ evidence, subject, foodPath }: Finding): string[] {
    const foodNames = foodPath.map(({ name }) => name[language]);
    return evidence === 'likelyIngredient' ? [subject, ...foodNames] : foodNames;
  }

  /** "pad thai → peanuts" would only repeat the sentence. */
  function hasHiddenSource(finding: Finding): boolean {
    const concernName = getConcernName(finding);
    return listPathNames(finding)
      .slice(1)
      .some((name) => name !== concernName);
  }

  function describeFindings(group: Group<Finding>): string {
    const [{ evidence, subject }] = group;
    const concern = formatConcerns(group);
    if (isFromLongNote(group[0])) {
      const foodNames = group.map(
        (finding) => finding.foodPath[0]?.name[language] ?? getConcernName(finding),
      );
      return t('longNote', { food: formatList([...new Set(foodNames)]), concern });
    }
    if (evidence === 'contains' && subject.toLowerCase() === concern.toLowerCase()) {
      return t('listedConcern', { concern });
    }
    return t(`evidence.${evidence}`, { subject, concern });
  }

  return (
    <Column gap="xs">
      {statementGroups.map((group, index) => (
        <AppText key={index} variant={group[0].level === 'critical' ? 'label' : 'body'}>
          {describeFindings(group)}
        </AppText>
      ))}
      {[...new Set(pathTexts)].map((pathText) => (
        <AppText key={pathText} variant="caption" color="textMuted">
          {pathText}
        </AppText>
      ))}
      {substituteGroups.map(([finding], index) => (
        <Fragment key={index}>
          {finding.substitute && <SubstituteTip substitute={finding.substitute} />}
          {renderAction?.(finding)}
        </Fragment>
      ))}
    </Column>
  );
}
