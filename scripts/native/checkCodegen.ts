import {
  ANDROID_MAIN,
  createOutputDirectory,
  findCaptures,
  findMissing,
  listFiles,
  readText,
  runCommand,
} from './project';

const IMPLEMENTATIONS = [
  {
    path: `${ANDROID_MAIN}/java/com/ridgetine/billing/StoreBillingModule.kt`,
    methodPattern: /override fun (\w+)\(/g,
  },
  { path: 'ios/StoreBilling/StoreBillingModule.mm', methodPattern: /^- \(void\)(\w+):/gm },
];

/** Generates every module's bindings, and checks that both platforms implement our own spec. */
export function checkCodegen(): string[] {
  const outputDirectory = createOutputDirectory();
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', outputDirectory],
  ]);
  const [specPath] = listFiles(outputDirectory, /^NativeStoreBillingSpec\.java$/);
  if (!specPath) {
    return ['Codegen did not generate NativeStoreBillingSpec.'];
  }
  const methodNames = findCaptures(readText(specPath), /public abstract void (\w+)\(/g);
  return IMPLEMENTATIONS.flatMap(({ path, methodPattern }) =>
    findMissing(methodNames, findCaptures(readText(path), methodPattern)).map(
      name => `${path} does not implement ${name}.`,
    ),
  );
}
