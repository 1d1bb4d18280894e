import { type Account, CONSENT_KINDS, type ConsentKind } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';

interface ConsentSwitchesProps {
  consents: Account['consents'];
  onChange: (kind: ConsentKind, isGranted: boolean) => void;
  isDisabled: boolean;
}

export function ConsentSwitches({
  consents,
  onChange,
  isDisabled,
}: ConsentSwitchesProps): ReactNode {
  const { t } = useTranslation('consents');
  return (
    <>
      <ListCard>
        {CONSENT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`${kind}.title`)}
            subtitle={t(`${kind}.text`)}
            isOn={consents[kind] === true}
            isDisabled={isDisabled}
            onChange={(isGranted) => onChange(kind, isGranted)}
          />
        ))}
      </ListCard>
      <Notice title={t('disclaimer.title')} message={t('disclaimer.text')} />
    </>
  );
}
