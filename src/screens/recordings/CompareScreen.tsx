import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  batteryFacts,
  describeRecording,
  describeVerdict,
  levelFacts,
  loadFacts,
  sideName,
  type Fact,
} from '@/recordings/wording';
import { Dialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Panel, Section } from '@/ui/Panel';
import { RadioRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLocale } from '@/ui/useLocale';
import { LoadState } from './LoadState';
import { RecordingCharts } from './RecordingCharts';
import { useRecordings } from './useRecordings';
import { Verdict } from './Verdict';

const SIDES = ['a', 'b'] as const;

/** Each value stands under its recording, and is spoken with that recording's name. */
function FactTable({ facts, names }: { facts: Fact[]; names: string[] }) {
  const { t } = useLocale();
  return (
    <Panel>
      {facts.map(({ label, values }) => (
        <View key={label} testID="fact" style={styles.fact}>
          <Text variant="caption" color="muted" style={styles.label}>
            {label}
          </Text>
          <View style={styles.sides}>
            {values.map((value, side) => {
              const text = value ?? t('common.notAvailable');
              return (
                <View key={side} accessible role="group" aria-label={`${names[side]}, ${text}`} style={styles.value}>
                  <Text variant={value === null ? 'body' : 'heading'} color={value === null ? 'muted' : 'text'}>
                    {text}
                  </Text>
                </View>
              );
            })}
          </View>
        </View>
      ))}
    </Panel>
  );
}

export function CompareScreen() {
  const locale = useLocale();
  const { t } = locale;
  const ids = useLocalSearchParams<{ a?: string; b?: string }>();
  const loaded = useRecordings(ids.a, ids.b);
  const { analyses, recordings } = loaded;
  const [choosing, setChoosing] = useState<'a' | 'b' | null>(null);
  if (analyses.length < 2) {
    return (
      <Screen title={t('recordings.compare')}>
        <LoadState {...loaded}>
          <EmptyState icon="arrows-left-right" title={t('recordings.needTwo')} />
        </LoadState>
      </Screen>
    );
  }

  function choose(side: 'a' | 'b', id: string) {
    const otherSide = side === 'a' ? 'b' : 'a';
    // Choosing the other side's recording swaps the two.
    router.setParams({ [side]: id, [otherSide]: id === ids[otherSide] ? ids[side] : ids[otherSide] });
    setChoosing(null);
  }

  const names = analyses.map(({ recording }) => recording.name);
  const levels = levelFacts(analyses, locale);
  return (
    <Screen title={t('recordings.compare')}>
      <Panel>
        <View style={styles.sides}>
          {analyses.map(({ recording }, side) => (
            <Touch
              key={side}
              testID={`side-${SIDES[side]}`}
              style={styles.side}
              onPress={() => setChoosing(SIDES[side]!)}
            >
              <View style={styles.name}>
                <Text variant="label" style={styles.shrink}>
                  {sideName(recording, side)}
                </Text>
                <Icon name="caret-down" size={16} color="muted" />
              </View>
              <Text variant="caption" color="muted">
                {locale.dateTime(recording.startedAt)}
              </Text>
              <Verdict recording={recording} />
              {recording.verdict === 'reported' && (
                <Text variant="caption" color="muted">
                  {describeVerdict(recording, locale).reason}
                </Text>
              )}
            </Touch>
          ))}
        </View>
      </Panel>
      <FactTable names={names} facts={[...batteryFacts(analyses, locale), ...loadFacts(analyses, locale)]} />
      {levels.length > 0 && (
        <Section title={t('recordings.levels')}>
          <FactTable names={names} facts={levels} />
        </Section>
      )}
      <RecordingCharts analyses={analyses} />
      {choosing && (
        <Dialog title={t('recordings.choose')} onCancel={() => setChoosing(null)}>
          <View role="radiogroup" aria-label={t('recordings.choose')} style={styles.choices}>
            {recordings.map((one) => (
              <RadioRow
                key={one.id}
                title={one.name}
                detail={describeRecording(one, locale)}
                checked={one.id === ids[choosing]}
                onPress={() => choose(choosing, one.id)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row' },
  side: { width: '50%', gap: 2, paddingStart: space.l, paddingEnd: space.s, paddingVertical: space.m },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  fact: { paddingVertical: space.s },
  label: { paddingHorizontal: space.l },
  value: { width: '50%', paddingStart: space.l },
  choices: { marginHorizontal: -space.l },
});
