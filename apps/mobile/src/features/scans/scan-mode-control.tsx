import type { ScanMode } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { RemainingScansText } from './remaining-scans-text.tsx';

const SCAN_MODES: ScanMode[] = ['quick', 'full'];

interface ScanModeControlProps {
  mode: ScanMode;
  onSelect: (mode: ScanMode) => void;
}

export function ScanModeControl({ mode, onSelect }: ScanModeControlProps): ReactNode {
  const { t } = useTranslation('scans');
  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('mode')}
        values={SCAN_MODES}
        selectedValue={mode}
        getLabel={(value) => t(`modes.${value}.title`)}
        onSelect={onSelect}
      />
      <Column>
        <AppText variant="caption" color="textMuted" isCentered>
          {t(`modes.${mode}.hint`)}
        </AppText>
        <RemainingScansText />
      </Column>
    </Column>
  );
}
