import { useState } from 'react';
import { CHANNEL_OF } from '@/alerts/graphLink';
import { ALERT_TYPES, isExposed, type AlertRule } from '@/alerts/rules';
import { describeRule } from '@/alerts/wording';
import { AlertService } from '@/monitor/alertService';
import { MINUTE } from '@/time';
import { Banner } from '@/ui/Banner';
import { Loading } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Note, Panel } from '@/ui/Panel';
import { Row, SwitchRow } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { CHANNELS } from '../live/channels';
import { useService } from '../useCore';
import { useLive, useWatched } from '../useWatched';
import { RuleEditor } from './RuleEditor';

function RulePanel({ rule }: { rule: AlertRule }) {
  const { type } = rule;
  const locale = useLocale();
  const { t } = locale;
  const alerts = useService(AlertService);
  // A sensor that misses one reading is still exposed.
  const missing = useLive(({ trail }) => trail.length > 0 && !trail.some(({ reading }) => isExposed(type, reading)));
  const [editing, setEditing] = useState(false);
  const [failed, setFailed] = useState(false);

  function toggle(enabled: boolean) {
    setFailed(false);
    alerts.changeRule(type, { enabled }).catch(() => setFailed(true));
  }

  return (
    <>
      <Panel>
        <SwitchRow
          testID={`rule-${type}-enabled`}
          icon={CHANNELS[CHANNEL_OF[type]].icon}
          iconColor={CHANNEL_OF[type]}
          title={t(`alerts.title.${type}`)}
          detail={missing ? t('alerts.notExposed') : undefined}
          on={rule.enabled}
          onChange={toggle}
        />
        <Row
          testID={`rule-${type}-edit`}
          title={describeRule(rule, locale)}
          detail={t('alerts.ruleCooldown', { time: locale.duration(rule.cooldownMinutes * MINUTE) })}
          end={<Icon name="pencil-simple" size={20} color="muted" />}
          onPress={() => setEditing(true)}
        />
      </Panel>
      {failed && <Banner kind="error" text={t('alerts.saveFailed')} />}
      {editing && <RuleEditor rule={rule} onClose={() => setEditing(false)} />}
    </>
  );
}

export function RuleList() {
  const { t } = useLocale();
  const alerts = useService(AlertService);
  const rules = useWatched(() => alerts.rules);
  if (!rules) return <Loading />;
  return (
    <>
      {ALERT_TYPES.map((type) => (
        <RulePanel key={type} rule={rules[type]} />
      ))}
      <Note>{t('alerts.rulesNote')}</Note>
    </>
  );
}
