import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { useColors } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { type ExportFormat, useExportMutation } from './export-mutation.ts';

const FORMAT_ICONS = { json: FileBraces, csv: FileSpreadsheet };

export function ExportSection(): ReactNode {
  const { t } = useTranslation(['accountData', 'common']);
  const colors = useColors();
  const { role } = useAccount();
  const exportMutation = useExportMutation();
  const formats: ExportFormat[] = role === 'member' ? ['json', 'csv'] : ['json'];
  const pendingFormat = exportMutation.isPending ? exportMutation.variables : null;
  const unsentCount = exportMutation.data?.unsentCount ?? 0;

  function startExport(format: ExportFormat): void {
    if (!pendingFormat) exportMutation.mutate(format);
  }

  return (
    <Section title={t('export.title')} description={t('export.description')}>
      <ListCard>
        {formats.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`export.${format}`)}
            subtitle={t(`export.${format}Hint`)}
            onPress={() => startExport(format)}
            action={
              format === pendingFormat && (
                <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
              )
            }
          />
        ))}
      </ListCard>
      <ErrorNotice error={exportMutation.error} />
      {unsentCount > 0 && <Notice message={t('export.unsent', { count: unsentCount })} />}
    </Section>
  );
}
