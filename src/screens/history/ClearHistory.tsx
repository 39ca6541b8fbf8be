import { useState } from 'react';
import { clearHistory } from '@/history/samples';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';

export function ClearHistory() {
  const { t } = useLocale();
  const { store } = useCore();
  const [step, setStep] = useState<'closed' | 'asking' | 'clearing' | 'failed'>('closed');

  function clear() {
    setStep('clearing');
    clearHistory(store).then(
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
