import { useState } from 'react';
import type { SettingValues } from '@/settings/settings';
import { useCore } from '../useCore';
import { useWatched } from '../useWatched';

/** A setting, the way to change it, and whether the last change could not be stored. */
export function useSetting<Name extends keyof SettingValues>(name: Name) {
  const { settings } = useCore();
  const values: SettingValues = settings;
  const value = useWatched(() => values[name]);
  const [failed, setFailed] = useState(false);

  function change(next: SettingValues[Name]) {
    setFailed(false);
    settings.set(name, next).catch(() => setFailed(true));
  }

  return { value, change, failed };
}
