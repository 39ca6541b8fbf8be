import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Core } from '@/monitor/core';
import { getCore } from '@/monitor/getCore';
import { SECOND } from '@/time';
import { FONTS } from '@/ui/fonts';
import { CrashBoundary } from '../crash/CrashBoundary';
import { Shell } from './Shell';

void SplashScreen.preventAutoHideAsync();

/** In a browser the core needs the host, which may be restarting, so it keeps trying. */
function useOpenedCore() {
  const [core, setCore] = useState<Core>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const open = () => void getCore().then(setCore, () => (timer = setTimeout(open, SECOND)));
    open();
    return () => clearTimeout(timer);
  }, []);
  return core;
}

export function RootLayout() {
  const core = useOpenedCore();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = core && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready ? (
    <CrashBoundary>
      <Shell core={core} />
    </CrashBoundary>
  ) : null;
}
