import { useState } from 'react';
import { HistoryService } from '@/monitor/historyService';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useLocale } from '@/ui/useLocale';
import { useService } from '../useCore';

export function ClearHistory() {
  const { t } = useLocale();
  const history = useService(HistoryService);
  const [step, setStep] = useState<'closed' | 'asking' | 'clearing' | 'failed'>('closed');

  function clear() {
    setStep('clearing');
    history.clear().then(
      () => setStep('closed'),
      () => setStep('failed'),
    );
  }

  return (
    <>
      <Button kind="quietDanger" icon="trash" label={t('history.clear')} onPress={() => setStep('asking')} />
      {step !== 'closed' && (
        <Dialog
          title={t('history.clearQuestion')}
          message={t('history.clearWarning')}
          confirm={{ label: t('common.delete'), danger: true, busy: step === 'clearing', onPress: clear }}
          onCancel={() => setStep('closed')}
        >
          {step === 'failed' && <Banner kind="error" text={t('history.clearFailed')} />}
        </Dialog>
      )}
    </>
  );
}
