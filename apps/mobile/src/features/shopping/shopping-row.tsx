import { replaceEqualDeep } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { SPACING, useHasLargeText } from '../../theme/theme.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import type { ListEntry } from './shopping-queries.ts';
import { useAmountsText } from './use-amounts-text.ts';

interface ShoppingRowProps {
  entry: ListEntry;
  onToggle: (entry: ListEntry) => void;
  onEdit: (entry: ListEntry) => void;
}

/** Merging creates new entries on every change, so they are compared by value. */
function arePropsEqual(previousProps: ShoppingRowProps, props: ShoppingRowProps): boolean {
  return replaceEqualDeep(previousProps, props) === previousProps;
}

export const ShoppingRow = memo(function ShoppingRow({
  entry,
  onToggle,
  onEdit,
}: ShoppingRowProps): ReactNode {
  const { name, amounts, isChecked, recipeTitles, allergyResult } = entry;
  const { t } = useTranslation('shopping');
  const formatAmounts = useAmountsText();
  const hasLargeText = useHasLargeText();
  const color = isChecked ? 'textMuted' : 'text';
  // A warning stays visible in the basket, where the product can still be put back.
  const showsLevel = !isChecked || allergyResult?.level !== 'unremarkable';

  return (
    <Row gap="xs" align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onToggle(entry)}
        style={styles.checkbox}
      >
        <Icon source={isChecked ? SquareCheck : Square} color={isChecked ? 'accent' : 'outline'} />
        <Column fills>
          <Row justify="space-between" align="flex-start" wraps={hasLargeText} style={styles.title}>
            <AppText color={color} style={isChecked && styles.checkedName}>
              {name}
            </AppText>
            {amounts.length > 0 && (
              <AppText variant="label" color={color} style={!hasLargeText && styles.amounts}>
                {formatAmounts(amounts)}
              </AppText>
            )}
          </Row>
          {!isChecked && recipeTitles.length > 0 && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {recipeTitles.join(' · ')}
            </AppText>
          )}
          {allergyResult && showsLevel && <LevelSummary results={[allergyResult]} />}
        </Column>
      </Touchable>
      <Touchable
        role="button"
        aria-label={t('edit.label', { name })}
        onPress={() => onEdit(entry)}
        style={styles.editButton}
      >
        <Icon source={Pencil} color="textMuted" size={17} />
      </Touchable>
    </Row>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { rowGap: 0 },
  amounts: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
  checkedName: { textDecorationLine: 'line-through' },
  editButton: { alignItems: 'center', paddingTop: 14 },
});
