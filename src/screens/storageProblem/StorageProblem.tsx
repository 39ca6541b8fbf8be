import { observer } from 'mobx-react-lite';
import { Banner } from '@/ui/Banner';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';

/** A strip above every screen for as long as nothing can be stored. */
export const StorageProblem = observer(function StorageProblem() {
  const { t } = useLocale();
  const { problem } = useCore().store;
  return problem && <Banner strip kind="error" text={t(`storage.problem.${problem}`)} testID="storage-problem" />;
});
