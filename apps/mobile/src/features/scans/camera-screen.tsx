import { MEAL_PHOTO_MAX_SIDE_PX, type ScanMode } from '@photo-calorie/api-contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { getErrorCode } from '../../services/app-error.ts';
import { useServices } from '../../services/services.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { PhotoCapture } from '../photos/photo-capture.tsx';
import { toPhotoUri } from '../photos/photo-frame.tsx';
import { usePremium } from '../subscriptions/use-premium.ts';
import { useQuotaPaywall } from '../subscriptions/use-quota-paywall.ts';
import { NoteControl } from './note-control.tsx';
import { ScanModeControl } from './scan-mode-control.tsx';
import { ScanProgress } from './scan-progress.tsx';
import { useScanQuotaQuery } from './scan-queries.ts';
import { type FinishedScan, useScan } from './use-scan.ts';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactNode {
  const { mode: chosenMode, position } = route.params ?? {};
  const { t } = useTranslation('scans');
  const { language } = useFormatters();
  const { playHaptic } = useServices();
  const { consents } = useAccount();
  const isOnline = useIsOnline();
  const openQuotaPaywall = useQuotaPaywall('camera');
  const isPremium = usePremium() !== null;
  const hasQuota = useScanQuotaQuery().data?.remainingCount !== 0 || isPremium;
  const [note, setNote] = useState('');
  const mode = chosenMode ?? (consents.health && hasQuota ? 'full' : 'quick');

  function showResult({ id, meal, remark, checks }: FinishedScan, photoBase64: string): void {
    if (checks[0]?.level === 'critical') playHaptic('warning');
    navigation.replace('Meal', {
      meal,
      remark,
      position,
      scanId: id,
      photoUri: toPhotoUri(photoBase64),
    });
  }

  const scanState = useScan({
    onDone: showResult,
    onError: (error) => {
      if (getErrorCode(error) === 'quotaExceeded') openQuotaPaywall();
    },
  });

  function scanPhoto(photoBase64: string): void {
    scanState.startScan({ photoBase64, mode, language, note });
  }

  function selectMode(newMode: ScanMode): void {
    if (newMode === 'full' && !hasQuota) navigation.navigate('Paywall', { origin: 'camera' });
    else navigation.setParams({ mode: newMode });
  }

  const typeButton = consents.health && (
    <Button
      variant="text"
      label={t('typeInstead')}
      onPress={() => navigation.navigate('TypeMeal', { position })}
    />
  );

  if (scanState.request) {
    return (
      <ScanProgress
        scanState={scanState}
        request={scanState.request}
        retryMode={mode}
        onRetry={scanPhoto}
        fallbackAction={typeButton}
      />
    );
  }
  return (
    <PhotoCapture maxSidePx={MEAL_PHOTO_MAX_SIDE_PX} onPhoto={scanPhoto}>
      {!isOnline && (
        <Notice icon={WifiOff} title={t('offline.title')} message={t('offline.beforePhoto')}>
          {typeButton}
        </Notice>
      )}
      <Column>
        {consents.health && <ScanModeControl mode={mode} onSelect={selectMode} />}
        <NoteControl note={note} onChange={setNote} />
      </Column>
    </PhotoCapture>
  );
}
