// CanvasKit is loaded outside Jest's VM context and checks gradient colors with `instanceof Array`,
// which is false for an array created inside it. This copies them into an array of its own realm.
const { Matrix, Shader } = global.CanvasKit;
const CanvasKitArray = Matrix.identity().constructor;
const makeLinearGradient = Shader.MakeLinearGradient;

Shader.MakeLinearGradient = (start, end, colors, ...otherArguments) =>
  makeLinearGradient(start, end, CanvasKitArray.from(colors), ...otherArguments);

// Every test file of a worker shares one CanvasKit instance.
global.afterAll(() => {
  Shader.MakeLinearGradient = makeLinearGradient;
});
