// The package's index also brings a second React renderer and every Skia component, and the app draws only pictures.
// The set-up comes first, as in that index: it installs the globals that the rest read as they load.
import '@shopify/react-native-skia/src/skia/NativeSetup';

export { createPicture } from '@shopify/react-native-skia/src/skia/core/Picture';
export { Skia } from '@shopify/react-native-skia/src/skia/Skia';
export { SkiaPictureView } from '@shopify/react-native-skia/src/views/SkiaPictureView';
