export const FONTS = {
  plain: require('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  strong: require('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
  numeral: require('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf'),
  icons: require('@phosphor-icons/web/regular/Phosphor.ttf'),
  iconsFilled: require('@phosphor-icons/web/fill/Phosphor-Fill.ttf'),
} satisfies Record<string, number>;
