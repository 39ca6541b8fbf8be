import { sourceNotice } from '@/monitor/sourceNotice';
import { Banner } from '@/ui/Banner';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';

export function SourceBanner() {
  const { source } = useCore();
  const text = sourceNotice(source, useLocale());
  return text && <Banner strip testID="source-banner" icon={source.kind === 'demo' ? 'flask' : 'play'} text={text} />;
}
