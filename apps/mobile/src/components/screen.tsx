import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactNode, use } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useColors } from '../theme/theme.ts';

interface ScreenFrameProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. It holds the screen's main action. */
  footer?: ReactNode;
  /** Pass it on a screen whose navigator shows no header. */
  isHeaderless?: boolean;
}

/** Keeps its content clear of the system bars and the keyboard. It does not scroll. */
export function ScreenFrame({ children, footer, isHeaderless }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: isHeaderless ? insets.top : 0,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isHeaderless ? 0 : headerHeight}
        style={styles.fill}
      >
        {children}
        {footer && <View style={[styles.footer, { borderColor: colors.separator }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

type ScreenProps = ScreenFrameProps & Pick<ScrollViewProps, 'refreshControl'>;

export function Screen({ children, refreshControl, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = Omit<ScreenFrameProps, 'children'> & FlatListProps<Item>;

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  footer,
  isHeaderless,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame footer={footer} isHeaderless={isHeaderless}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: 20 },
  listContent: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
