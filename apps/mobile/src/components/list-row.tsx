import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import { Touchable } from './touchable.tsx';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Shown below the subtitle, such as a level badge. */
  children?: ReactNode;
}

function RowContent({ title, subtitle, icon, children }: RowContentProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText && <Icon source={icon} color="accent" />}
      <Column fills style={styles.texts}>
        <AppText>{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  /** A second control, beside the row so that screen readers reach it. Replaces the chevron. */
  action?: ReactNode;
}

export function ListRow({ value, onPress, action, children, ...content }: ListRowProps): ReactNode {
  const isStacked = useHasLargeText();
  const valueText = !!value && (
    <AppText color="textMuted" style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  const cells = (
    <>
      <RowContent {...content}>
        {isStacked && valueText}
        {children}
      </RowContent>
      {!isStacked && valueText}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable role="button" onPress={() => onPress()} style={[styles.row, styles.main]}>
          {cells}
          {!action && <Icon source={ChevronRight} color="outline" size={18} />}
        </Touchable>
      ) : (
        <View accessible style={[styles.row, styles.main]}>
          {cells}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      {/* The whole row is the control; the native switch only shows its state. */}
      <View aria-hidden style={styles.inert}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor="white"
        />
      </View>
    </Touchable>
  );
}

const OPTION_ICONS = {
  radio: { selected: CircleCheck, unselected: CircleIcon },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isSelected, onPress, ...content }: OptionRowProps): ReactNode {
  const colors = useColors();
  const icons = OPTION_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.accentSoft }]}
    >
      <RowContent {...content} />
      <Icon
        source={isSelected ? icons.selected : icons.unselected}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  main: { flex: 1 },
  texts: { gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
  action: { marginRight: SPACING.sm, marginLeft: -SPACING.sm },
  inert: { pointerEvents: 'none' },
});
