import { useState } from 'react';
import { hasConsent, setConsent } from '@/crash/consent';
import { Banner } from '@/ui/Banner';
import { Panel } from '@/ui/Panel';
import { SwitchRow } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';

export function CrashReportingSwitch() {
  const { t } = useLocale();
  const [on, setOn] = useState(hasConsent);
  const [failed, setFailed] = useState(false);

  function change(wanted: boolean) {
    try {
      setConsent(wanted);
      setFailed(false);
    } catch {
      setFailed(true);
    }
    setOn(hasConsent());
  }

  return (
    <>
      <Panel>
        <SwitchRow
          testID="crash-reporting"
          title={t('settings.crashReporting')}
          detail={t('settings.crashReportingDetail')}
          on={on}
          onChange={change}
        />
      </Panel>
      {failed && <Banner kind="error" text={t('alerts.saveFailed')} />}
    </>
  );
}
