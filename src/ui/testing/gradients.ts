// CanvasKit is loaded outside Jest's sandbox, and takes a list of colours only as an array of that realm.
import { runInThisContext } from 'node:vm';

const OuterArray = runInThisContext('Array');
const { MakeLinearGradient } = CanvasKit.Shader;
CanvasKit.Shader.MakeLinearGradient = (start, end, colors, ...rest) =>
  MakeLinearGradient(start, end, OuterArray.from(colors), ...rest);
