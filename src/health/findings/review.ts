import { coveredMs, type WeighedSample } from '@/history/weights';
import { HOUR, type Span } from '@/time';
import { DETECTORS, peakTempOf, screenOffCpuOf, thermalLevelOf } from './detectors';
import type { Finding, Review } from './types';

/** To be called quiet, half of a span must be covered, or this much of a long one. */
const ENOUGH_COVERAGE_MS = 6 * HOUR;
const LEAST_SAMPLES = 3;

const CHECKS = [
  ['heat', peakTempOf],
  ['throttling', thermalLevelOf],
  ['load', screenOffCpuOf],
] as const;

const longestFirst = (a: Finding, b: Finding) => b.to - b.from - (a.to - a.from) || b.to - a.to;

/** Looks through the samples of a span, oldest first. */
export function reviewHistory(samples: WeighedSample[], span: Span): Review {
  const found = DETECTORS.flatMap((detect) => detect(samples).sort(longestFirst));
  const findings = [
    ...found.filter(({ severity }) => severity === 'high'),
    ...found.filter(({ severity }) => severity !== 'high'),
  ];
  const covered = coveredMs(samples, span);
  const enough = samples.length >= LEAST_SAMPLES && covered >= Math.min(ENOUGH_COVERAGE_MS, (span.to - span.from) / 2);
  const withoutFindings = enough ? 'quiet' : 'too_little_data';
  return {
    findings,
    verdict: findings.length > 0 ? 'findings' : withoutFindings,
    unchecked: CHECKS.filter(
      ([, valueOf]) => samples.length > 0 && samples.every((sample) => valueOf(sample) === null),
    ).map(([kind]) => kind),
    sampleCount: samples.length,
    coveredMs: covered,
  };
}

/** At most `count` of them, still in order. The worst of each kind comes in first, so no kind crowds out another. */
export function leadingFindings(findings: Finding[], count: number): Finding[] {
  const worstOfKind = new Map<Finding['kind'], Finding>();
  for (const finding of findings) if (!worstOfKind.has(finding.kind)) worstOfKind.set(finding.kind, finding);
  const chosen = new Set([...new Set([...worstOfKind.values(), ...findings])].slice(0, count));
  return findings.filter((finding) => chosen.has(finding));
}
