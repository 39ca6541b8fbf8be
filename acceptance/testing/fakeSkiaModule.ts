// Skia's native module. It installs CanvasKit, the same Skia as WebAssembly, and views that draw nothing.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

export default {
  install() {
    globalThis.SkiaApi = JsiSkApi(CanvasKit);
    globalThis.SkiaViewApi = { setJsiProperty() {}, requestRedraw() {} };
    return true;
  },
};
