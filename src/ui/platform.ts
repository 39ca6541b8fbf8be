import type { UiPlatform } from './UiPlatform';

export const uiPlatform: UiPlatform = {
  // Android scales both itself, capped by `maxFontSizeMultiplier`.
  textSize: (fontSize, lineHeight) => ({ fontSize, lineHeight }),
  fontFamily: (name) => name,
  direction: (rtl) => ({ style: { direction: rtl ? 'rtl' : 'ltr' } }),
};
